#pragma once

#include <cstdint>
#include <string_view>
#include <vector>

#include "ByteSource.h"

namespace deck {

// Lets parsers look at a few bytes at a time while the source is read in large pieces.
class ByteWindow {
 public:
  static constexpr size_t kUsualBytes = 64 * 1024;

  explicit ByteWindow(ByteSource& source, size_t readAheadBytes = kUsualBytes)
      : source_(source), size_(source.size()), readAheadBytes_(readAheadBytes) {}

  int64_t size() const { return size_; }

  // Null unless all `count` bytes are there. The pointer holds until the next call.
  const uint8_t* at(int64_t offset, size_t count) {
    const bool held = offset >= start_ && offset + static_cast<int64_t>(count) <= end_;
    return held || load(offset, count) ? bytes_.data() + (offset - start_) : nullptr;
  }

  bool matches(int64_t offset, std::string_view text);

  // Whole numbers of up to 8 bytes, which read as 0 past the end.
  uint64_t bigEndian(int64_t offset, int count);
  uint64_t littleEndian(int64_t offset, int count);

  // The first 0xFF from `offset` and before `limit`, or -1. MP3 and FLAC frames start with one.
  int64_t findSyncByte(int64_t offset, int64_t limit);

 private:
  bool load(int64_t offset, size_t count);

  ByteSource& source_;
  const int64_t size_;
  const size_t readAheadBytes_;
  std::vector<uint8_t> bytes_;
  int64_t start_ = 0;
  int64_t end_ = 0;
};

}  // namespace deck
