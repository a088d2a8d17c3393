#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "../dsp/Lanes.h"
#include "BandSplitter.h"

namespace deck {

// The waveform's points: the peak level of the lows, mids and highs in either channel.
// src/domain/waveform-detail.ts describes them.
class BandPeaks {
 public:
  static constexpr int kPointsPerSecond = 500;
  static constexpr int kBands = 3;

  explicit BandPeaks(double sampleRate);

  // Appends a level for each band of every point that these frames complete.
  void feed(const float* left, const float* right, int frames, std::vector<uint8_t>& levels);

 private:
  void measure(const float* left, const float* right, int frames);
  int64_t endOfPoint() const;

  double sampleRate_;
  // The left channel is in the first lane, and the right in the second.
  BandSplitter<Lanes> lows_;
  BandSplitter<Lanes> highs_;
  std::array<Lanes, kBands> peaks_{};
  int64_t frame_ = 0;
  int64_t point_ = 0;
};

}  // namespace deck
