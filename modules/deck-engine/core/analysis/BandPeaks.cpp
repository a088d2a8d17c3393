#include "BandPeaks.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

// The lower split delays the lows by about 1 ms. A steeper one would draw kicks late.
constexpr double kLowsEndHz = 200;
constexpr double kHighsStartHz = 2500;
// One band of a loud master can peak well above the whole.
constexpr float kAmplitudeOfTopLevel = 2;

uint8_t levelOfPeak(float amplitude) {
  const float share = std::min(amplitude / kAmplitudeOfTopLevel, 1.0f);
  return static_cast<uint8_t>(255 * std::sqrt(std::sqrt(share)) + 0.5f);
}

}  // namespace

BandPeaks::BandPeaks(double sampleRate)
    : sampleRate_(sampleRate),
      channels_{{{{kLowsEndHz, sampleRate}, {kHighsStartHz, sampleRate}},
                 {{kLowsEndHz, sampleRate}, {kHighsStartHz, sampleRate}}}} {}

// Counted from the start, so that a point of 88.2 frames does not drift over hours.
int64_t BandPeaks::endOfPoint() const {
  return std::llround(static_cast<double>(point_ + 1) * sampleRate_ / kPointsPerSecond);
}

void BandPeaks::feed(const float* left, const float* right, int frames,
                     std::vector<uint8_t>& levels) {
  int64_t end = endOfPoint();
  for (int index = 0; index < frames; ++index) {
    const float samples[] = {left[index], right[index]};
    for (size_t side = 0; side < channels_.size(); ++side) {
      const auto [low, rest] = channels_[side].lows.split(samples[side]);
      const auto [mid, high] = channels_[side].highs.split(rest);
      peaks_[0] = std::max(peaks_[0], std::abs(low));
      peaks_[1] = std::max(peaks_[1], std::abs(mid));
      peaks_[2] = std::max(peaks_[2], std::abs(high));
    }
    for (++frame_; frame_ >= end; end = endOfPoint()) {
      for (const float peak : peaks_) levels.push_back(levelOfPeak(peak));
      peaks_ = {};
      ++point_;
    }
  }
}

}  // namespace deck
