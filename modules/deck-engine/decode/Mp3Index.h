#pragma once

#include <optional>
#include <vector>

#include "ByteSource.h"
#include "Mp3Stream.h"

namespace deck {

// Where an MP3's frames are. They carry no time and vary in size, so only counting them from the
// start finds a place exactly.
struct Mp3Index {
  static constexpr int kFramesPerEntry = 32;

  static Mp3Index scan(ByteSource& source, const Mp3Frame& first);
  // Empty unless `saved` is undamaged and fits this file.
  static std::optional<Mp3Index> restore(const std::vector<uint8_t>& saved, ByteWindow& bytes,
                                         const Mp3Frame& first);
  std::vector<uint8_t> save(int64_t fileBytes) const;

  int64_t frameCount = 0;
  std::vector<int64_t> offsets;
};

}  // namespace deck
