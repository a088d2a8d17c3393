#pragma once

#include <vector>

#include "Spectrogram.h"

namespace deck {

// How strongly each pitch class sounds, from the peaks of the spectrum. There are three bins to a
// semitone, starting on C, so that a recording's tuning can be found afterwards.
class Chromagram {
 public:
  static constexpr int kFramesPerSecond = 4;
  static constexpr int kValuesPerFrame = 36;

  Chromagram();

  // Takes the downmix, and appends the bins of every frame that it completes.
  void feed(const std::vector<float>& mono, std::vector<float>& chroma);

 private:
  Spectrogram spectrogram_;
};

}  // namespace deck
