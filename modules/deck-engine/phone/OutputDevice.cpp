#include "OutputDevice.h"

#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>

#include <utility>

namespace deck {

OutputDevice::OutputDevice(EngineDriver& driver,
                           std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events)
    : driver_(driver), events_(std::move(events)) {}

OutputDevice::~OutputDevice() {
  close(false);
}

bool OutputDevice::open() {
  if (context_ && context_->resume()) return true;
  close(false);

  context_ = std::make_shared<audioapi::AudioContext>(EngineDriver::kSampleRate, events_,
                                                      RuntimeRegistry{});
  context_->initialize();
  node_ = std::make_shared<DeckNode>(context_, driver_);
  context_->getGraphManager()->addProcessingNode(node_);
  node_->connect(context_->getDestination());
  driver_.attachDevice();

  // The graph allocates as it first runs, so it runs once here, for no frames.
  context_->getGraphManager()->preProcessGraph();
  context_->getDestination()->processAudio(nullptr, 0, false);

  if (context_->resume()) return true;
  close(false);
  return false;
}

void OutputDevice::close(bool runOut) {
  // Closing returns only when the last block has been rendered.
  if (context_) context_->close();
  node_.reset();
  context_.reset();
  driver_.detachDevice(runOut);
}

}  // namespace deck
