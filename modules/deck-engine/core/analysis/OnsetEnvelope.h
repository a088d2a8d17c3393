#pragma once

#include <vector>

#include "Spectrogram.h"

namespace deck {

// Spectral flux: how much new sound starts in each frame, in the whole spectrum and in the bass.
// A third value, the loudness of the whole frame, gives them a scale.
class OnsetEnvelope {
 public:
  static constexpr int kFramesPerSecond = 100;
  static constexpr int kValuesPerFrame = 3;

  OnsetEnvelope();

  // Takes the downmix, and appends the values for every frame that it completes.
  void feed(const std::vector<float>& mono, std::vector<float>& flux);

 private:
  Spectrogram spectrogram_;
  std::vector<float> previous_;
};

}  // namespace deck
