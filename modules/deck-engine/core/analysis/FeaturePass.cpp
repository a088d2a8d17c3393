#include "FeaturePass.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <utility>

namespace deck {
namespace {

constexpr int kFeatureSliceFrames = 1024;
constexpr size_t kFluxPerBlock = OnsetEnvelope::kFramesPerSecond * OnsetEnvelope::kValuesPerFrame;
constexpr size_t kChromaPerBlock = Chromagram::kFramesPerSecond * Chromagram::kValuesPerFrame;
constexpr size_t kLevelsPerBlock = BandPeaks::kPointsPerSecond * BandPeaks::kBands;

using FeatureSlice = std::array<float, kFeatureSliceFrames>;

// A float file can hold anything, and one NaN would stay in the filters for the rest of the track.
float plausibleSample(float sample) {
  constexpr float kBeyondAnyRecording = 1000;
  return std::abs(sample) < kBeyondAnyRecording ? sample : 0;
}

template <typename Value>
void moveIntoBlock(std::vector<Value>& values, size_t count, std::vector<uint8_t>& blocks) {
  const auto* bytes = reinterpret_cast<const uint8_t*>(values.data());
  blocks.insert(blocks.end(), bytes, bytes + count * sizeof(Value));
  values.erase(values.begin(), values.begin() + count);
}

}  // namespace

FeaturePass::FeaturePass(double sampleRate)
    : sampleRate_(sampleRate), peaks_(sampleRate), downmixer_(sampleRate) {}

void FeaturePass::feed(const float* left, const float* right, int frames) {
  FeatureSlice leftSlice;
  FeatureSlice rightSlice;
  for (int done = 0; done < frames; done += kFeatureSliceFrames) {
    const int count = std::min(kFeatureSliceFrames, frames - done);
    std::transform(left + done, left + done + count, leftSlice.begin(), plausibleSample);
    std::transform(right + done, right + done + count, rightSlice.begin(), plausibleSample);
    measure(leftSlice.data(), rightSlice.data(), count);
  }
  framesFed_ += frames;
}

void FeaturePass::finish() {
  const FeatureSlice silence{};
  while (static_cast<double>(blocksMade_) * sampleRate_ < static_cast<double>(framesFed_)) {
    measure(silence.data(), silence.data(), kFeatureSliceFrames);
  }
}

std::vector<uint8_t> FeaturePass::take() {
  return std::exchange(blocks_, {});
}

void FeaturePass::measure(const float* left, const float* right, int frames) {
  peaks_.feed(left, right, frames, levels_);
  mono_.clear();
  downmixer_.feed(left, right, frames, mono_);
  envelope_.feed(mono_, flux_);
  chromagram_.feed(mono_, chroma_);
  packBlocks();
}

void FeaturePass::packBlocks() {
  while (flux_.size() >= kFluxPerBlock && chroma_.size() >= kChromaPerBlock &&
         levels_.size() >= kLevelsPerBlock) {
    moveIntoBlock(flux_, kFluxPerBlock, blocks_);
    moveIntoBlock(chroma_, kChromaPerBlock, blocks_);
    moveIntoBlock(levels_, kLevelsPerBlock, blocks_);
    ++blocksMade_;
  }
}

}  // namespace deck
