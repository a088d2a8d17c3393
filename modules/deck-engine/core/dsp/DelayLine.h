#pragma once

#include <algorithm>
#include <vector>

#include "Curves.h"

namespace deck {

class DelayLine {
 public:
  DelayLine(double sampleRate, double lengthMs)
      : samples_(static_cast<size_t>(sampleRate * lengthMs / 1000)) {}

  float oldest() const { return samples_[next_]; }

  void push(float sample) {
    samples_[next_] = flushTiny(sample);
    if (++next_ == samples_.size()) next_ = 0;
  }

  void clear() { std::fill(samples_.begin(), samples_.end(), 0.0f); }

 private:
  std::vector<float> samples_;
  size_t next_ = 0;
};

}  // namespace deck
