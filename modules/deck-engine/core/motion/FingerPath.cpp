#include "FingerPath.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

// Phones send nothing while a finger rests, so a gap this long is a rest and not slow travel.
constexpr double kRestGapMs = 70;
// Below this speed a finger crosses less than a pixel a frame, and events skip frames.
constexpr double kCrawlSpeed = 0.15;
constexpr int kIntervalsAveraged = 32;
constexpr int kIntervalsBeforeTrust = 4;
// How much of an event's distance from the screen's beat is believed; the rest is delivery jitter.
constexpr double kStampTrust = 0.3;
// The fit's Gaussian width: enough events to even out whole pixels, few enough to keep a chirp.
constexpr double kFitWidthIntervals = 0.7;
constexpr double kNarrowestFitMs = 9;
constexpr double kFitReachWidths = 5;
constexpr double kLiftWindowMs = 40;
constexpr double kLeastSpeedKept = 0.3;

}  // namespace

void FingerPath::begin() {
  count_ = intervalsSeen_ = 0;
  moved_ = false;
  lastStampMs_ = 0;
  restUntil(0, 0);
}

bool FingerPath::add(double timeMs, double offsetMs) {
  const double gapMs = std::max(timeMs - lastStampMs_, 0.0);
  const Touch last = newest();
  const bool steady =
      hasMoved() && gapMs < kRestGapMs && std::abs(offsetMs - last.offsetMs) > kCrawlSpeed * gapMs;
  lastStampMs_ += gapMs;
  moved_ = true;
  if (steady) {
    intervalsSeen_ = std::min(intervalsSeen_ + 1, kIntervalsAveraged);
    intervalMs_ = std::max(intervalMs_ + (gapMs - intervalMs_) / intervalsSeen_, 0.5);
  } else if (gapMs >= kRestGapMs) {
    restUntil(lastStampMs_ - intervalMs_, last.offsetMs);
  }
  const bool knowsBeat = steady && intervalsSeen_ >= kIntervalsBeforeTrust;
  const double placedMs = knowsBeat ? steadied(lastStampMs_) : lastStampMs_;
  push({std::max(placedMs, newest().timeMs), offsetMs});
  return steady;
}

// A screen samples on a steady beat, but a stamp may only say when the event was delivered.
double FingerPath::steadied(double timeMs) {
  const double onBeatMs = newest().timeMs + intervalMs_;
  if (std::abs(timeMs - onBeatMs) < intervalMs_ / 2) {
    return onBeatMs + kStampTrust * (timeMs - onBeatMs);
  }
  // Events in a bunch: the earlier ones were held up, so they go back to their own beats.
  for (int age = 0; age < count_; ++age) {
    const double latestMs = timeMs - (age + 1) * intervalMs_;
    if (touch(age).timeMs < latestMs + intervalMs_ / 2) break;
    touch(age).timeMs = latestMs;
  }
  return timeMs;
}

void FingerPath::push(const Touch& added) {
  ++next_;
  count_ = std::min(count_ + 1, kRemembered);
  touch(0) = added;
}

// Writes down the events that a resting finger did not send, so that the fit starts out flat.
void FingerPath::restUntil(double timeMs, double offsetMs) {
  const double spacingMs = std::max(intervalMs_, kNarrowestFitMs);
  for (int before = 2; before >= 0; --before) {
    const double restMs = timeMs - before * spacingMs;
    if (count_ == 0 || restMs > newest().timeMs) push({restMs, offsetMs});
  }
}

// A parabola fitted by least squares to the events around this time, the nearest weighing most.
FingerPath::Point FingerPath::at(double timeMs) const {
  const double centreMs = std::min(timeMs, newest().timeMs);
  const double widthMs = std::max(kFitWidthIntervals * intervalMs_, kNarrowestFitMs);
  int before = 0;
  while (before + 1 < count_ && touch(before).timeMs > centreMs) ++before;
  const double baseMs = touch(before).offsetMs;

  // A trace of pull towards standing still keeps the fit solvable with fewer than three events.
  constexpr double kPull = 1e-6;
  std::array<double, 5> s{kPull, 0, 0, 0, kPull};
  std::array<double, 3> t{};
  for (int age = 0; age < count_; ++age) {
    const double x = (touch(age).timeMs - centreMs) / widthMs;
    if (x < -kFitReachWidths) break;
    double term = std::exp(-x * x / 2);
    for (int power = 0; power < 5; ++power, term *= x) {
      s[power] += term;
      if (power < 3) t[power] += term * (touch(age).offsetMs - baseMs);
    }
  }
  // The normal equations, with the constant term eliminated.
  const double s11 = s[2] + kPull - s[1] * s[1] / s[0];
  const double s12 = s[3] - s[1] * s[2] / s[0];
  const double s22 = s[4] - s[2] * s[2] / s[0];
  const double t1 = t[1] - s[1] * t[0] / s[0];
  const double t2 = t[2] - s[2] * t[0] / s[0];
  const double curve = (s11 * t2 - s12 * t1) / (s11 * s22 - s12 * s12);
  const double slope = (t1 - s12 * curve) / s11;
  const double offsetMs = baseMs + (t[0] - s[1] * slope - s[2] * curve) / s[0];

  const double speed = slope / widthMs;
  if (timeMs > centreMs) return {offsetMs + speed * (timeMs - centreMs), speed, 0};
  return {offsetMs, speed, 2 * curve / (widthMs * widthMs)};
}

double FingerPath::speedAtLift(double timeMs) const {
  if (timeMs - lastStampMs_ > kLiftWindowMs) return 0;
  const double earlierMs = at(newest().timeMs - kLiftWindowMs).offsetMs;
  const double speed = (newest().offsetMs - earlierMs) / kLiftWindowMs;
  // A hand that has all but stopped by the end of that, or has turned back, throws nothing.
  return at(newest().timeMs).speed * speed > kLeastSpeedKept * speed * speed ? speed : 0;
}

}  // namespace deck
