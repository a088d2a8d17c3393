#pragma once

#include <vector>

#include "Spectrogram.h"

namespace deck {

// Spectral flux: how much new sound starts in each frame, in the whole spectrum and in the bass.
class OnsetEnvelope {
 public:
  static constexpr int kFramesPerSecond = 100;
  static constexpr int kValuesPerFrame = 2;

  OnsetEnvelope();

  // Takes the downmix, and appends both values for every frame that it completes.
  void feed(const std::vector<float>& mono, std::vector<float>& flux);

 private:
  Spectrogram spectrogram_;
  std::vector<float> previous_;
};

}  // namespace deck
