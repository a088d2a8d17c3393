#pragma once

#include <cmath>

namespace deck {

// Glides to a target through two one-pole stages, so even a change of mind midway has no corner.
// It is within 1% after seven time constants, and then lands on the target exactly.
class Smoother {
 public:
  Smoother(double stepsPerSecond, double timeConstantMs, double value)
      : share_(1 - std::exp(-1000 / (timeConstantMs * stepsPerSecond))) {
    jumpTo(value);
  }

  void glideTo(double target) { target_ = target; }
  void jumpTo(double value) { target_ = first_ = value_ = value; }
  void land() { jumpTo(target_); }
  bool restsAt(double value) const { return value_ == value && target_ == value; }

  float next() {
    first_ += share_ * (target_ - first_);
    value_ += share_ * (first_ - value_);
    if (std::abs(target_ - value_) + std::abs(target_ - first_) < kLanded) land();
    return static_cast<float>(value_);
  }

 private:
  static constexpr double kLanded = 1e-6;

  double share_;
  double target_;
  double first_;
  double value_;
};

}  // namespace deck
