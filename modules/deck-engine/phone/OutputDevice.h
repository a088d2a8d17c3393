#pragma once

#include <audioapi/core/AudioContext.h>

#include <memory>

#include "DeckNode.h"
#include "EngineDriver.h"

namespace deck {

// The phone's sound output, for one thread at a time. Each opening makes a new audio context:
// a suspended one keeps its stream, which on Android cannot start again once the route has changed.
class OutputDevice {
 public:
  OutputDevice(EngineDriver& driver, std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events);
  ~OutputDevice();

  // Also restarts a device that has stopped. False if the system refuses, as during a call.
  bool open();
  // See EngineDriver::detachDevice.
  void close(bool runOut);

 private:
  EngineDriver& driver_;
  const std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events_;
  std::shared_ptr<audioapi::AudioContext> context_;
  // Held here, because the graph discards a node that only it holds.
  std::shared_ptr<DeckNode> node_;
};

}  // namespace deck
