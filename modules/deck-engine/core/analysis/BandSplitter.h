#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

namespace deck {

// A two-pole Butterworth filter that gives its low-pass and high-pass outputs together, for a
// float or for `Lanes`. Loops work on a local copy, so that its state stays in registers.
template <typename Sample>
class BandSplitter {
 public:
  struct Bands {
    Sample below;
    Sample above;
  };

  BandSplitter(double cutoffHz, double sampleRate) {
    const double gain = std::tan(std::numbers::pi * std::min(cutoffHz / sampleRate, 0.45));
    const double scale = 1 / (1 + gain * (gain + std::numbers::sqrt2));
    feedback_ += static_cast<float>(gain + std::numbers::sqrt2);
    toAbove_ += static_cast<float>(scale);
    toBand_ += static_cast<float>(2 * gain * scale);
    toLow_ += static_cast<float>(gain * gain * scale);
    gain_ += static_cast<float>(gain);
  }

  // The trapezoidal state-variable form, which stays exact in floats at a low cutoff, multiplied
  // out so that each sample waits on few steps of the last.
  Bands split(Sample sample) {
    const Sample drive = (sample + dither_ - lowState_) - feedback_ * bandState_;
    const Sample lowStep = gain_ * bandState_ + toLow_ * drive;
    const Sample below = lowState_ + lowStep;
    bandState_ += toBand_ * drive;
    lowState_ = below + lowStep;
    dither_ = -dither_;
    return {below, toAbove_ * drive};
  }

 private:
  Sample gain_{}, feedback_{}, toAbove_{}, toBand_{}, toLow_{};
  Sample bandState_{}, lowState_{};
  // Far below hearing. Without it, silence decays into denormal numbers, which are slow.
  Sample dither_ = Sample{} + 1e-12f;
};

}  // namespace deck
