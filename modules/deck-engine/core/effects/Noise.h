#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <random>

#include "../dsp/Curves.h"

namespace deck {

// White noise over the music. It dies away in silence, so that a paused deck does not hiss.
class Noise {
 public:
  explicit Noise(double sampleRate)
      : gateShare_(static_cast<float>(1000 / (kGateMs * sampleRate))) {}

  void clear() { gate_ = 0; }

  void process(std::array<float, 2>& frame, float wet, float /*send*/) {
    const bool sounding = std::max(std::abs(frame[0]), std::abs(frame[1])) > kSilence;
    gate_ = flushTiny(gate_ + gateShare_ * ((sounding ? 1 : 0) - gate_));
    for (float& sample : frame) {
      const float white = 2 * static_cast<float>(random_()) / static_cast<float>(random_.max()) - 1;
      sample += wet * (kLevel * gate_ * white - kDryDip * sample);
    }
  }

 private:
  static constexpr double kGateMs = 30;
  static constexpr float kSilence = 1e-5f;
  static constexpr float kLevel = 0.2f;
  static constexpr float kDryDip = 0.25f;

  float gateShare_;
  float gate_ = 0;
  std::minstd_rand random_;
};

}  // namespace deck
