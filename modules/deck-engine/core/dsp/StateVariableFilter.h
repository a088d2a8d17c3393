#pragma once

#include <algorithm>
#include <cmath>

#include "Curves.h"

namespace deck {

// One channel of a two-pole filter with trapezoidal integrators, which stays calm while swept.
class StateVariableFilter {
 public:
  static constexpr float kButterworth = 1.41421356f;

  struct Tuning {
    Tuning(double hz, double sampleRate, float damping = kButterworth)
        : warped(static_cast<float>(std::tan(kHalfTurn * std::min(hz / sampleRate, 0.48)))),
          damping(damping),
          norm(1 / (1 + warped * (warped + damping))) {}

    float warped;
    float damping;
    float norm;
  };

  struct Outputs {
    float low;
    float high;
    float allPass;
  };

  Outputs process(float input, const Tuning& tuning) {
    const float high = tuning.norm * (input - (tuning.damping + tuning.warped) * band_ - low_);
    const float band = tuning.warped * high + band_;
    const float low = tuning.warped * band + low_;
    band_ = flushTiny(2 * band - band_);
    low_ = flushTiny(2 * low - low_);
    return {low, high, input - 2 * tuning.damping * band};
  }

 private:
  float band_ = 0;
  float low_ = 0;
};

}  // namespace deck
