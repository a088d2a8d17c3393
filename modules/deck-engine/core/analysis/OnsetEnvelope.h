#pragma once

#include <vector>

#include "Spectrogram.h"

namespace deck {

// Spectral flux: how much new sound starts in each frame, first as loudness, in which soft
// partials count, then as amplitude, in which a kick outweighs a hi-hat. The third value is the
// frame's whole loudness.
class OnsetEnvelope {
 public:
  static constexpr int kFramesPerSecond = 100;
  static constexpr int kValuesPerFrame = 3;

  OnsetEnvelope();

  // Takes the downmix, and appends the values for every frame that it completes.
  void feed(const std::vector<float>& mono, std::vector<float>& flux);

 private:
  Spectrogram spectrogram_;
  std::vector<float> loudness_;
  std::vector<float> previous_;
};

}  // namespace deck
