#pragma once

#include <cstdint>
#include <optional>

namespace deck {

// The four bytes that start each frame of MPEG audio, layer II or III.
struct Mp3Header {
  static constexpr int kBytes = 4;

  static std::optional<Mp3Header> parse(uint32_t bits);

  // Version, layer and sample rate, which never change within a stream.
  uint32_t streamKind;
  int sampleRate;
  int samples;
  int frameBytes;
  int sideInfoBytes;
};

}  // namespace deck
