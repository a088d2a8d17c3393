#include "DeckNode.h"

#include "OutputHold.h"

namespace deck {

DeckNode::DeckNode(const std::shared_ptr<audioapi::BaseAudioContext>& context, EngineDriver& driver)
    : AudioNode(context, audioapi::AudioScheduledSourceNodeOptions()), driver_(driver) {
  isInitialized_ = true;
}

std::shared_ptr<audioapi::DSPAudioBuffer> DeckNode::processNode(
    const std::shared_ptr<audioapi::DSPAudioBuffer>& buffer, int frames) {
  driver_.render(buffer->getChannel(0)->begin(), buffer->getChannel(1)->begin(), frames);
  if (OutputHold::isHeld()) buffer->zero();
  return buffer;
}

}  // namespace deck
