#include "ByteWindow.h"

#include <algorithm>
#include <cstring>

namespace deck {

bool ByteWindow::matches(int64_t offset, std::string_view text) {
  const uint8_t* bytes = at(offset, text.size());
  return bytes && std::memcmp(bytes, text.data(), text.size()) == 0;
}

uint64_t ByteWindow::bigEndian(int64_t offset, int count) {
  const uint8_t* bytes = at(offset, count);
  uint64_t value = 0;
  for (int i = 0; bytes && i < count; ++i) value = value << 8 | bytes[i];
  return value;
}

uint64_t ByteWindow::littleEndian(int64_t offset, int count) {
  const uint8_t* bytes = at(offset, count);
  uint64_t value = 0;
  for (int i = count - 1; bytes && i >= 0; --i) value = value << 8 | bytes[i];
  return value;
}

int64_t ByteWindow::findSyncByte(int64_t offset, int64_t limit) {
  while (offset < limit) {
    const uint8_t* bytes = at(offset, 1);
    if (!bytes) break;
    const int64_t count = std::min(limit, end_) - offset;
    if (const void* found = std::memchr(bytes, 0xFF, static_cast<size_t>(count))) {
      return offset + (static_cast<const uint8_t*>(found) - bytes);
    }
    offset += count;
  }
  return -1;
}

bool ByteWindow::load(int64_t offset, size_t count) {
  if (offset < 0 || static_cast<int64_t>(count) > size_ - offset) return false;
  const int64_t wanted = std::min<int64_t>(std::max(count, readAheadBytes_), size_ - offset);
  bytes_.resize(static_cast<size_t>(wanted));
  const size_t given = source_.read(offset, bytes_.data(), bytes_.size());
  start_ = offset;
  end_ = offset + static_cast<int64_t>(given);
  return given >= count;
}

}  // namespace deck
