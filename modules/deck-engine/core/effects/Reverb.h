#pragma once

#include <array>
#include <cmath>
#include <vector>

#include "../dsp/Curves.h"
#include "../dsp/DelayLine.h"

namespace deck {

// A hall: eight delay lines that feed each other through a Householder matrix.
class Reverb {
 public:
  explicit Reverb(double sampleRate)
      : dampingShare_(static_cast<float>(1 - std::exp(-2 * kHalfTurn * kDampingHz / sampleRate))) {
    for (const double ms : kLengthsMs) {
      paths_.push_back({{sampleRate, ms}, static_cast<float>(gainOfDb(-60 * ms / kDecayMs)), 0});
    }
  }

  void clear() {
    for (Path& path : paths_) {
      path.line.clear();
      path.damped = 0;
    }
  }

  void process(std::array<float, 2>& frame, float wet, float send) {
    std::array<float, 2> room{};
    for (size_t index = 0; index < paths_.size(); ++index) {
      Path& path = paths_[index];
      path.damped = flushTiny(path.damped + dampingShare_ * (path.line.oldest() - path.damped));
      room[index % 2] += path.damped;
    }
    const float reflected = (room[0] + room[1]) * 2 / kLengthsMs.size();
    for (size_t index = 0; index < paths_.size(); ++index) {
      Path& path = paths_[index];
      const float input = send * frame[index % 2] * (index % 4 < 2 ? 1 : -1);
      path.line.push(input + path.feedback * (path.damped - reflected));
    }
    for (size_t side = 0; side < frame.size(); ++side) {
      frame[side] += wet * (kRoomLevel * room[side] - kDryDip * frame[side]);
    }
  }

 private:
  // No two share a simple ratio, so that their echoes never line up into a ring.
  static constexpr std::array<double, 8> kLengthsMs{23.3, 29.9, 37.1, 43.7, 53.9, 61.3, 71.9, 83.3};
  static constexpr double kDecayMs = 2400;
  static constexpr double kDampingHz = 7000;
  static constexpr float kRoomLevel = 0.2f;
  static constexpr float kDryDip = 0.5f;

  struct Path {
    DelayLine line;
    float feedback;
    float damped;
  };

  float dampingShare_;
  std::vector<Path> paths_;
};

}  // namespace deck
