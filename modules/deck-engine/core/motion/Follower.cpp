#include "Follower.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Curves.h"

namespace deck {
namespace {

// The spring, critically damped, in radians per millisecond. The path's own speed and
// acceleration drive the record, so the spring adds no lag and only takes up what is left.
constexpr double kSpringStiffness = 2 * kHalfTurn * 27 / 1000;
// With no event, the finger has either stopped or been reported late: coast briefly, then brake.
constexpr double kCoastMs = 9;
constexpr double kBrakeMs = 4;
constexpr double kStandstillSpeed = 0.002;
// A stamp this far from its arrival is on another clock.
constexpr double kWildStampMs = 2000;
constexpr double kFarthestOffsetMs = 1e9;

}  // namespace

void Follower::begin(double stampMs) {
  path_.begin();
  delay_.begin(path_.intervalMs());
  originMs_ = stampMs;
  nowMs_ = lastArrivalMs_ = playedMs_ = travelMs_ = 0;
}

void Follower::move(double offsetMs, double stampMs) {
  double timeMs = stampMs - originMs_;
  if (std::abs(timeMs - nowMs_) > kWildStampMs) {
    timeMs = nowMs_;
    originMs_ = stampMs - timeMs;
  }
  const double ageMs = nowMs_ - path_.newest().timeMs;
  const bool steady =
      path_.add(timeMs, std::clamp(offsetMs, -kFarthestOffsetMs, kFarthestOffsetMs));
  // Of events that arrive together, only the first says how long the path had to wait.
  if (steady && nowMs_ > lastArrivalMs_) delay_.observe(ageMs);
  lastArrivalMs_ = nowMs_;
}

Move Follower::advance(double elapsedMs, double speed) {
  playedMs_ = nowMs_ - delay_.advance(elapsedMs);
  nowMs_ += elapsedMs;
  if (!path_.hasMoved() || playedMs_ > path_.newest().timeMs + kCoastMs) {
    return settle(elapsedMs, speed);
  }
  const FingerPath::Point finger = path_.at(playedMs_);
  const double pull = kSpringStiffness * (finger.offsetMs - travelMs_) + 2 * (finger.speed - speed);
  const double acceleration = finger.acceleration + kSpringStiffness * pull;
  const double next = std::clamp(speed + acceleration * elapsedMs, -kFastestSpeed, kFastestSpeed);
  travelMs_ += (speed + next) / 2 * elapsedMs;
  return {speed, next};
}

// Braking overruns the finger a little. Once still, and so silent, the record is put back under it.
Move Follower::settle(double elapsedMs, double speed) {
  if (speed == 0) {
    const double skipMs = path_.newest().offsetMs - travelMs_;
    catchUp();
    return {0, 0, skipMs};
  }
  const double next =
      std::abs(speed) < kStandstillSpeed ? 0 : speed * std::exp(-elapsedMs / kBrakeMs);
  travelMs_ += (speed + next) / 2 * elapsedMs;
  return {speed, next};
}

}  // namespace deck
