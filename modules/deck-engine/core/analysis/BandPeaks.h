#pragma once

#include <array>
#include <cstdint>
#include <vector>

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
  struct Channel {
    BandSplitter lows;
    BandSplitter highs;
  };

  int64_t endOfPoint() const;

  double sampleRate_;
  std::array<Channel, 2> channels_;
  std::array<float, kBands> peaks_{};
  int64_t frame_ = 0;
  int64_t point_ = 0;
};

}  // namespace deck
