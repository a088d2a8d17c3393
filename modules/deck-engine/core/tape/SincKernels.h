#pragma once

#include <vector>

namespace deck {

// Kaiser-windowed sinc kernels, one for each of a ladder of speeds. Reading faster than the output
// rate needs a lower cutoff, so a wider kernel; tabling each width keeps the inner loop contiguous.
class SincKernels {
 public:
  // Source frames per output frame up to which nothing aliases: 16× of a 192 kHz file.
  static constexpr int kWidestStep = 64;
  // With the window below: flat to 0.41 of the sample rate, and 100 dB down from 0.55.
  static constexpr int kBaseTaps = 48;
  static constexpr int kMostTaps = kBaseTaps * kWidestStep;

  struct Kernel {
    // A multiple of 8. Tap `taps / 2 - 1` lies on the frame at or before the place being read.
    int taps;
    int phases;
    // `phases + 1` rows of `taps`, for fractions of a frame from 0 to 1.
    std::vector<float> rows;
  };

  SincKernels();
  const Kernel& forStep(double step) const;

 private:
  std::vector<Kernel> kernels_;
};

}  // namespace deck
