#pragma once

#include <algorithm>
#include <cmath>

#include "../dsp/Stereo.h"

namespace deck {

// Keeps the output within ±1 and leaves anything within it untouched. It has no look-ahead, which
// would add lag to a scratch; holding the gain keeps it from reshaping each cycle of a bass note.
class Limiter {
 public:
  explicit Limiter(double sampleRate)
      : holdFrames_(static_cast<int>(sampleRate * kHoldMs / 1000)),
        releaseShare_(1000 / (kReleaseMs * sampleRate)) {}

  void process(const Stereo& audio) {
    for (int frame = 0; frame < audio.frames; ++frame) {
      const double peak = std::max(std::abs(audio.left[frame]), std::abs(audio.right[frame]));
      if (heldFrames_ > 0) {
        --heldFrames_;
      } else if (gain_ < 1) {
        // Aiming a little past 1 brings it back exactly.
        gain_ = std::min(gain_ + releaseShare_ * (1.01 - gain_), 1.0);
      }
      if (peak * gain_ > kNearCeiling) heldFrames_ = gain_ < 1 ? holdFrames_ : 0;
      if (peak * gain_ > 1) gain_ = 1 / peak;
      audio.left[frame] = static_cast<float>(audio.left[frame] * gain_);
      audio.right[frame] = static_cast<float>(audio.right[frame] * gain_);
    }
  }

 private:
  static constexpr double kHoldMs = 30;
  static constexpr double kReleaseMs = 120;
  static constexpr double kNearCeiling = 0.98;

  int holdFrames_;
  double releaseShare_;
  double gain_ = 1;
  int heldFrames_ = 0;
};

}  // namespace deck
