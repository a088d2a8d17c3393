#pragma once

#include <array>
#include <vector>

#include "BandSplitter.h"

namespace deck {

// Turns stereo at any rate into mono at one low rate, so that spectra are cheap and every file's
// bins mean the same. It is good enough to measure, not to listen to.
class Downmixer {
 public:
  static constexpr int kRate = 12800;

  explicit Downmixer(double sampleRate);

  void feed(const float* left, const float* right, int frames, std::vector<float>& mono);

 private:
  std::array<BandSplitter<float>, 2> antiAlias_;
  double framesPerOutput_;
  // Where the next output lies, in input frames after the first of `filtered_`.
  double position_ = 1;
  // The last frame of the call before, then those of this one.
  std::vector<float> filtered_{0};
};

}  // namespace deck
