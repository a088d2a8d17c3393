#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

namespace deck {

// A two-pole Butterworth filter that gives its low-pass and high-pass outputs together.
class BandSplitter {
 public:
  struct Bands {
    float below;
    float above;
  };

  BandSplitter(double cutoffHz, double sampleRate) {
    const double gain = std::tan(std::numbers::pi * std::min(cutoffHz / sampleRate, 0.45));
    gain_ = static_cast<float>(gain);
    feedback_ = static_cast<float>(gain + std::numbers::sqrt2);
    scale_ = static_cast<float>(1 / (1 + gain * (gain + std::numbers::sqrt2)));
  }

  // The trapezoidal state-variable form, which stays exact in floats at a low cutoff.
  Bands split(float sample) {
    const float above = (sample + dither_ - feedback_ * bandState_ - lowState_) * scale_;
    const float bandStep = gain_ * above;
    const float band = bandState_ + bandStep;
    const float lowStep = gain_ * band;
    const float below = lowState_ + lowStep;
    bandState_ = band + bandStep;
    lowState_ = below + lowStep;
    dither_ = -dither_;
    return {below, above};
  }

 private:
  float gain_;
  float feedback_;
  float scale_;
  float bandState_ = 0;
  float lowState_ = 0;
  // Far below hearing. Without it, silence decays into denormal numbers, which are slow.
  float dither_ = 1e-15f;
};

}  // namespace deck
