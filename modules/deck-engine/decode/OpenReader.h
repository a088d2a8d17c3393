#pragma once

#include <cstdint>
#include <memory>
#include <vector>

#include "AudioReader.h"
#include "ByteSource.h"

namespace deck {

struct OpenedReader {
  // Null unless the content is MP3, WAV, AIFF or FLAC that can be decoded.
  std::unique_ptr<AudioReader> reader;
  // Not empty if the file had to be scanned. Saved beside the file, it spares the next scan.
  std::vector<uint8_t> newIndex;
};

// Whether there is any audio, at a sample rate that the deck can play.
bool isPlayable(const AudioReader& reader);

// Chooses a reader by content. `source` must outlive it. `savedIndex` may be empty, stale or
// damaged, and is then rebuilt.
OpenedReader openReader(ByteSource& source, const std::vector<uint8_t>& savedIndex);

}  // namespace deck
