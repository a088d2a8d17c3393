#pragma once

#include <cstdint>
#include <map>
#include <memory>
#include <string>

#include "EngineDriver.h"
#include "FeatureRun.h"
#include "JsListener.h"
#include "OutputDevice.h"
#include "SourceTable.h"
#include "WorkerThread.h"

namespace deck {

// What native-host.ts can ask for. No call waits: one that takes a request id does its work on
// another thread, and is answered under that id.
class PhoneHost : public facebook::jsi::NativeState {
 public:
  PhoneHost(std::shared_ptr<facebook::react::CallInvoker> invoker,
            std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events);

  void send(const Command& command) { driver_.send(command); }

  void openSource(double requestId, int32_t sourceId, std::string path);
  void closeSource(int32_t sourceId);

  void probe(double requestId, std::string path);
  void openFeatures(double requestId, int32_t runId, std::string path);
  void nextFeatures(double requestId, int32_t runId);
  void closeFeatures(int32_t runId);

  void openDevice(double requestId);
  void closeDevice(double requestId, bool runOut);

 private:
  // Hands the file to `keep` and answers with its AudioInfo, or answers why it would not open.
  void openFile(double requestId, const std::string& path,
                const std::function<void(std::shared_ptr<AudioFile>)>& keep);

  const JsListener listener_;
  SourceTable sources_{listener_};
  EngineDriver driver_{sources_, listener_};
  OutputDevice device_;
  std::map<int32_t, FeatureRun> featureRuns_;

  // Last, so that they stop before what they use is destroyed. There are three so that a track
  // does not wait to load behind analysis or behind a slow device.
  WorkerThread sourceThread_;
  WorkerThread inspectionThread_;
  WorkerThread deviceThread_;
};

}  // namespace deck
