#pragma once

#include <memory>
#include <vector>

#include "AudioReader.h"
#include "PcmLayout.h"

namespace deck {

// Uncompressed audio, from a WAV or AIFF file.
class PcmReader final : public AudioReader {
 public:
  // Null if the layout makes no sense.
  static std::unique_ptr<AudioReader> open(ByteSource& source, const PcmLayout& layout);

  PcmReader(ByteSource& source, const PcmLayout& layout) : source_(source), layout_(layout) {}

  const char* format() const override { return layout_.format; }
  int sampleRate() const override { return layout_.sampleRate; }
  int64_t frames() const override { return layout_.dataBytes / frameBytes(); }

 private:
  void decode(int64_t firstFrame, int count, float* left, float* right) override;
  int frameBytes() const { return layout_.channels * layout_.sampleBytes; }

  ByteSource& source_;
  const PcmLayout layout_;
  std::vector<uint8_t> stored_;
  std::vector<float> interleaved_;
};

}  // namespace deck
