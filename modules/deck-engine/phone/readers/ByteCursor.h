#pragma once

#include <cstdint>
#include <cstdio>

#include "../../decode/ByteSource.h"

namespace deck {

// A ByteSource as the stream that C libraries ask for. `cursor` is a ByteCursor.
class ByteCursor {
 public:
  explicit ByteCursor(ByteSource& source) : source_(source) {}

  static size_t read(void* cursor, void* destination, size_t count) {
    auto& self = *static_cast<ByteCursor*>(cursor);
    const size_t got = self.source_.read(self.offset_, destination, count);
    self.offset_ += static_cast<int64_t>(got);
    return got;
  }

  // As fseek: 0 on success.
  static int seek(void* cursor, int64_t offset, int whence) {
    auto& self = *static_cast<ByteCursor*>(cursor);
    const int64_t from = whence == SEEK_END   ? self.source_.size()
                         : whence == SEEK_CUR ? self.offset_
                                              : 0;
    if (offset < -from || offset > INT64_MAX - from) return -1;
    self.offset_ = from + offset;
    return 0;
  }

  static int64_t tell(void* cursor) { return static_cast<ByteCursor*>(cursor)->offset_; }
  static int64_t size(void* cursor) { return static_cast<ByteCursor*>(cursor)->source_.size(); }

 private:
  ByteSource& source_;
  int64_t offset_ = 0;
};

}  // namespace deck
