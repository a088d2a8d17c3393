#include "TouchDelay.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

constexpr int kAgesAveraged = 96;
constexpr double kSpreadShare = 0.03;
// A margin of this many spreads covers all but a few events in a hundred; the path coasts over the
// others.
constexpr double kMarginSpreads = 2.8;
constexpr double kWidestMarginMs = 12;
// One stall must not add lag for seconds, but a lasting change must be taken up at once.
constexpr double kOutlierSpreads = 3;
constexpr double kNearestOutlierMs = 5;
constexpr int kOutliersThatMeanChange = 4;
// Once the estimate has settled, the delay ignores wavering this small and so stays dead steady.
constexpr double kDelaySlackMs = 1.2;
constexpr int kAgesToSettle = 24;
constexpr double kDelayGlideMs = 80;
constexpr double kSteepestDelayGlide = 0.2;
// Further out than this, the clocks have slipped, and gliding back would take too long.
constexpr double kDelaySlipMs = 60;

}  // namespace

void TouchDelay::begin(double intervalMs) {
  meanAgeMs_ = intervalMs;
  delayMs_ = wantedMs();
  observed_ = outliersInARow_ = 0;
}

void TouchDelay::observe(double ageMs) {
  const double limitMs = kNearestOutlierMs + kOutlierSpreads * spreadMs_;
  const double errorMs = ageMs - meanAgeMs_;
  outliersInARow_ = std::abs(errorMs) > limitMs ? outliersInARow_ + 1 : 0;
  if (outliersInARow_ >= kOutliersThatMeanChange) {
    meanAgeMs_ = ageMs;
    observed_ = 1;
    outliersInARow_ = 0;
    return;
  }
  const double believedMs = std::clamp(errorMs, -limitMs, limitMs);
  observed_ = std::min(observed_ + 1, kAgesAveraged);
  meanAgeMs_ += believedMs / observed_;
  if (observed_ > 1) spreadMs_ += kSpreadShare * (std::abs(believedMs) - spreadMs_);
}

double TouchDelay::advance(double elapsedMs) {
  const double slackMs = observed_ < kAgesToSettle ? 0 : kDelaySlackMs;
  const double errorMs =
      std::clamp(delayMs_, wantedMs() - slackMs, wantedMs() + slackMs) - delayMs_;
  const double glide =
      std::clamp(errorMs / kDelayGlideMs, -kSteepestDelayGlide, kSteepestDelayGlide);
  delayMs_ += std::abs(errorMs) > kDelaySlipMs ? errorMs : glide * elapsedMs;
  return delayMs_;
}

double TouchDelay::wantedMs() const {
  return meanAgeMs_ + std::min(kMarginSpreads * spreadMs_, kWidestMarginMs);
}

}  // namespace deck
