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
    : sampleRate_(sampleRate), lows_(kLowsEndHz, sampleRate), highs_(kHighsStartHz, sampleRate) {}

// Counted from the start, so that a point of 88.2 frames does not drift over hours.
int64_t BandPeaks::endOfPoint() const {
  return std::llround(static_cast<double>(point_ + 1) * sampleRate_ / kPointsPerSecond);
}

void BandPeaks::feed(const float* left, const float* right, int frames,
                     std::vector<uint8_t>& levels) {
  while (frames > 0) {
    const int64_t end = endOfPoint();
    const int count = static_cast<int>(std::min<int64_t>(frames, end - frame_));
    measure(left, right, count);
    left += count;
    right += count;
    frames -= count;
    frame_ += count;
    if (frame_ < end) return;
    for (const Lanes peak : peaks_) levels.push_back(levelOfPeak(std::max(peak[0], peak[1])));
    peaks_ = {};
    ++point_;
  }
}

void BandPeaks::measure(const float* left, const float* right, int frames) {
  auto lows = lows_;
  auto highs = highs_;
  auto peaks = peaks_;
  for (int index = 0; index < frames; ++index) {
    const auto [low, rest] = lows.split(Lanes{left[index], right[index], 0, 0});
    const auto [mid, high] = highs.split(rest);
    peaks[0] = greaterLanes(peaks[0], greaterLanes(low, -low));
    peaks[1] = greaterLanes(peaks[1], greaterLanes(mid, -mid));
    peaks[2] = greaterLanes(peaks[2], greaterLanes(high, -high));
  }
  lows_ = lows;
  highs_ = highs;
  peaks_ = peaks;
}

}  // namespace deck
