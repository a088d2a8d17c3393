#pragma once

#include <audioapi/core/AudioNode.h>

#include <memory>

#include "EngineDriver.h"

namespace deck {

// The engine as the one source in the audio library's graph.
class DeckNode : public audioapi::AudioNode {
 public:
  DeckNode(const std::shared_ptr<audioapi::BaseAudioContext>& context, EngineDriver& driver);

 private:
  std::shared_ptr<audioapi::DSPAudioBuffer> processNode(
      const std::shared_ptr<audioapi::DSPAudioBuffer>& buffer, int frames) override;

  EngineDriver& driver_;
};

}  // namespace deck
