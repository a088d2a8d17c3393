#pragma once

#include <optional>

#include "ByteWindow.h"
#include "Mp3Header.h"

namespace deck {

struct Mp3Frame {
  int64_t offset;
  Mp3Header header;

  int64_t end() const { return offset + header.frameBytes; }
};

// Walks the frames of an MP3 file, stepping over tags and damage. The frame that follows an offset
// depends on nothing else, so a walk from a remembered offset retraces the first one.
class Mp3Stream {
 public:
  // The first frame of a run too regular to be chance, if there is one near `offset`.
  static std::optional<Mp3Frame> findFirst(ByteWindow& bytes, int64_t offset);

  Mp3Stream(ByteWindow& bytes, const Mp3Header& header) : bytes_(bytes), kind_(header.streamKind) {}

  // The whole frame that starts here, or else the first after the junk that does.
  std::optional<Mp3Frame> frameFrom(int64_t offset);

 private:
  std::optional<Mp3Frame> frameAt(int64_t offset);
  bool startsRun(int64_t offset);

  ByteWindow& bytes_;
  const uint32_t kind_;
};

}  // namespace deck
