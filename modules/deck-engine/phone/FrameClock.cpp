#include "FrameClock.h"

#include <chrono>
#include <cmath>

namespace deck {
namespace {

// The library reports no latency. This is usual for a phone's speaker or wired output.
constexpr double kOutputLatencyMs = 15;
// Longer than any burst, so the device has stopped or skipped and the clock starts afresh.
constexpr double kClockJumpMs = 100;
// Each block's share of the estimate: it settles in about a quarter of a second.
constexpr double kClockFollowing = 0.01;

}  // namespace

double FrameClock::nowMs() {
  const auto now = std::chrono::steady_clock::now().time_since_epoch();
  return std::chrono::duration<double, std::milli>(now).count();
}

void FrameClock::advance(int frames) {
  const double errorMs = originIfNowMs() - originMs_;
  originMs_ = originMs_ + (std::abs(errorMs) > kClockJumpMs ? errorMs : errorMs * kClockFollowing);
  renderedFrames_ += frames;
}

void FrameClock::stand() {
  originMs_ = originIfNowMs();
}

double FrameClock::heardAtMs(double frame) const {
  return originMs_ + frame * msPerFrame_ + kOutputLatencyMs;
}

double FrameClock::originIfNowMs() const {
  return nowMs() - static_cast<double>(renderedFrames_) * msPerFrame_;
}

}  // namespace deck
