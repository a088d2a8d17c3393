#pragma once

#include <audioapi/libs/concurrentqueue/concurrentqueue.h>
#include <audioapi/libs/concurrentqueue/lightweightsemaphore.h>

#include <atomic>
#include <deque>
#include <mutex>
#include <thread>

#include "../core/Engine.h"
#include "FrameClock.h"
#include "JsListener.h"
#include "SourceTable.h"

namespace deck {

// Runs the core. Its own thread decodes pages and passes reports to JS, and stands in for the
// audio thread while there is no device, so that commands apply at all times.
class EngineDriver {
 public:
  // Fixed for life, so that a change of output cannot move pitch or position. It is the rate of
  // nearly all phone hardware, and the system converts it for the rest.
  static constexpr int kSampleRate = 48000;

  EngineDriver(SourceTable& sources, const JsListener& listener);
  ~EngineDriver();

  // Any thread but the audio thread.
  void send(const Command& command);

  // The audio thread, between attachDevice and detachDevice.
  void render(float* left, float* right, int frames);

  void attachDevice();
  // Without a device, sound waits for one. With `runOut`, what is sounding goes on unheard until
  // it ends, so that a fade or a scratch does not resume on the next device.
  void detachDevice(bool runOut);

 private:
  enum class Output { kDevice, kRunningOut, kNone };

  void run();
  void sleep();
  void flushBacklog();
  void standIn();
  void renderBlock(float* left, float* right, int frames);
  void passReports();
  bool servePage();

  SourceTable& sources_;
  const JsListener& listener_;
  Engine engine_{kSampleRate};
  FrameClock clock_{kSampleRate};

  std::mutex sendMutex_;
  std::deque<Command> backlog_;

  // Held while standing in, so that the engine never has two threads.
  std::mutex outputMutex_;
  std::atomic<Output> output_{Output::kNone};
  double runOutUntilMs_ = 0;

  std::atomic<int> quietFrames_;
  Activity activity_ = Activity::kIdle;

  // Signalling takes no lock. With no spinning, waiting costs no battery.
  moodycamel::LightweightSemaphore wakeups_{0, 0};
  std::atomic<bool> stopping_{false};
  std::thread thread_;
};

}  // namespace deck
