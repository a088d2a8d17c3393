#include "OggPayload.h"

#include <algorithm>
#include <numeric>

#include "ByteWindow.h"

namespace deck {

OggPayload::OggPayload(ByteSource& source, int64_t start) : source_(source) {
  constexpr int kPageHeadBytes = 27;
  ByteWindow bytes(source, 1 << 20);
  for (int64_t offset = start; bytes.matches(offset, "OggS");) {
    const auto segments = static_cast<int>(bytes.bigEndian(offset + kPageHeadBytes - 1, 1));
    const uint8_t* segmentSizes = bytes.at(offset + kPageHeadBytes, segments);
    if (!segmentSizes) break;
    const int payloadBytes = std::accumulate(segmentSizes, segmentSizes + segments, 0);
    offset += kPageHeadBytes + segments + payloadBytes;
    if (offset > bytes.size()) break;
    size_ += payloadBytes;
    pages_.push_back({size_, offset});
  }
}

size_t OggPayload::read(int64_t offset, void* destination, size_t count) {
  auto page = std::partition_point(pages_.begin(), pages_.end(), [offset](const Page& each) {
    return each.payloadEnd <= offset;
  });
  size_t given = 0;
  for (; page != pages_.end() && given < count; ++page) {
    const int64_t remaining = page->payloadEnd - offset - static_cast<int64_t>(given);
    const size_t wanted = std::min(static_cast<size_t>(remaining), count - given);
    uint8_t* target = static_cast<uint8_t*>(destination) + given;
    if (source_.read(page->fileEnd - remaining, target, wanted) < wanted) break;
    given += wanted;
  }
  return given;
}

}  // namespace deck
