#pragma once

#include <algorithm>
#include <cmath>

namespace deck {

constexpr double kHalfTurn = 3.14159265358979323846;

// From 0 to 1 with no corner at either end, so that a fade along it cannot click.
inline double easeInOut(double progress) {
  const double x = std::clamp(progress, 0.0, 1.0);
  return x * x * (3 - 2 * x);
}

inline double gainOfDb(double db) {
  return std::pow(10.0, db / 20);
}

// Feedback paths pass their state through this, since denormal numbers are very slow.
inline float flushTiny(float value) {
  return std::abs(value) < 1e-20f ? 0.0f : value;
}

}  // namespace deck
