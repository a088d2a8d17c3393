#pragma once

#include <cstdint>
#include <vector>

#include "BandPeaks.h"
#include "Chromagram.h"
#include "Downmixer.h"
#include "OnsetEnvelope.h"

namespace deck {

// Measures a track in one pass, in memory that does not grow with its length. It makes one block
// for each second: onset envelope and chroma as 32-bit floats, then the waveform's levels.
// src/domain/analysis/feature-blocks.ts reads them. It allocates, so keep it off the audio thread.
class FeaturePass {
 public:
  explicit FeaturePass(double sampleRate);

  // For mono, pass the same samples twice. The track may be cut into calls anywhere.
  void feed(const float* left, const float* right, int frames);
  // Call it once, after the last frame. It completes the last block with silence.
  void finish();
  // The whole blocks made since the last call, which may be none.
  std::vector<uint8_t> take();

 private:
  void measure(const float* left, const float* right, int frames);
  void packBlocks();

  double sampleRate_;
  BandPeaks peaks_;
  Downmixer downmixer_;
  OnsetEnvelope envelope_;
  Chromagram chromagram_;
  int64_t framesFed_ = 0;
  int64_t blocksMade_ = 0;
  std::vector<float> mono_;
  // Measured, and waiting for the rest of their block.
  std::vector<float> flux_;
  std::vector<float> chroma_;
  std::vector<uint8_t> levels_;
  std::vector<uint8_t> blocks_;
};

}  // namespace deck
