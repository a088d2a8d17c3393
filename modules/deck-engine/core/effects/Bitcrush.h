#pragma once

#include <array>
#include <cmath>

namespace deck {

// The music as a 5-bit, 6 kHz sampler would play it.
class Bitcrush {
 public:
  explicit Bitcrush(double sampleRate) : holdFrames_(static_cast<int>(sampleRate / kCrushedHz)) {}

  void clear() { framesLeft_ = 0; }

  void process(std::array<float, 2>& frame, float wet, float /*send*/) {
    const bool samples = --framesLeft_ <= 0;
    if (samples) framesLeft_ = holdFrames_;
    for (size_t side = 0; side < frame.size(); ++side) {
      if (samples) held_[side] = std::round(frame[side] * kSteps) / kSteps;
      frame[side] += wet * (held_[side] - frame[side]);
    }
  }

 private:
  static constexpr double kCrushedHz = 6000;
  static constexpr float kSteps = 16;

  int holdFrames_;
  int framesLeft_ = 0;
  std::array<float, 2> held_{};
};

}  // namespace deck
