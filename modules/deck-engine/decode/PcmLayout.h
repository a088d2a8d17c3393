#pragma once

#include <optional>

#include "ByteWindow.h"

namespace deck {

enum class PcmEncoding { kSigned, kUnsigned, kFloat, kALaw, kMuLaw, kMp3 };

// Where a WAV or AIFF file keeps its samples, and how. Recorders that stream or crash leave wrong
// sizes in the header, so the sizes here are checked against the file.
struct PcmLayout {
  static std::optional<PcmLayout> ofWav(ByteWindow& bytes, int64_t start);
  static std::optional<PcmLayout> ofAiff(ByteWindow& bytes, int64_t start);

  const char* format;
  bool bigEndian;
  PcmEncoding encoding = PcmEncoding::kSigned;
  int sampleRate = 0;
  int channels = 0;
  int sampleBytes = 0;
  int64_t dataOffset = 0;
  int64_t dataBytes = 0;
};

}  // namespace deck
