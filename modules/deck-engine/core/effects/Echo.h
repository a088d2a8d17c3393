#pragma once

#include <array>

#include "../dsp/DelayLine.h"

namespace deck {

// Fading repeats, a dotted eighth apart at 120 BPM.
class Echo {
 public:
  explicit Echo(double sampleRate) : lines_{{{sampleRate, kRepeatMs}, {sampleRate, kRepeatMs}}} {}

  void clear() {
    for (DelayLine& line : lines_) line.clear();
  }

  void process(std::array<float, 2>& frame, float wet, float send) {
    for (size_t side = 0; side < frame.size(); ++side) {
      const float repeat = lines_[side].oldest();
      lines_[side].push(send * frame[side] + kFeedback * repeat);
      frame[side] += wet * (kRepeatLevel * repeat - kDryDip * frame[side]);
    }
  }

 private:
  static constexpr double kRepeatMs = 375;
  static constexpr float kFeedback = 0.5f;
  static constexpr float kRepeatLevel = 0.55f;
  // Makes room for the repeats, so that the whole is about as loud as before.
  static constexpr float kDryDip = 0.25f;

  std::array<DelayLine, 2> lines_;
};

}  // namespace deck
