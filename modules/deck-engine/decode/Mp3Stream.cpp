#include "Mp3Stream.h"

namespace deck {
namespace {

// Pictures and other codecs' data hold false headers, but never this many that chain up.
constexpr int kFramesInRun = 4;
// Room for artwork in a tag that misstates its size.
constexpr int64_t kMostLeadingJunkBytes = 16 << 20;

std::optional<Mp3Header> mp3HeaderAt(ByteWindow& bytes, int64_t offset) {
  return Mp3Header::parse(static_cast<uint32_t>(bytes.bigEndian(offset, Mp3Header::kBytes)));
}

}  // namespace

std::optional<Mp3Frame> Mp3Stream::findFirst(ByteWindow& bytes, int64_t offset) {
  const int64_t limit = offset + kMostLeadingJunkBytes;
  for (; (offset = bytes.findSyncByte(offset, limit)) >= 0; ++offset) {
    const auto header = mp3HeaderAt(bytes, offset);
    if (header && Mp3Stream(bytes, *header).startsRun(offset)) return Mp3Frame{offset, *header};
  }
  return std::nullopt;
}

std::optional<Mp3Frame> Mp3Stream::frameFrom(int64_t offset) {
  if (const auto frame = frameAt(offset)) return frame;
  for (; (offset = bytes_.findSyncByte(offset, bytes_.size())) >= 0; ++offset) {
    if (startsRun(offset)) return frameAt(offset);
  }
  return std::nullopt;
}

std::optional<Mp3Frame> Mp3Stream::frameAt(int64_t offset) {
  const auto header = mp3HeaderAt(bytes_, offset);
  if (!header || header->streamKind != kind_ || offset + header->frameBytes > bytes_.size()) {
    return std::nullopt;
  }
  return Mp3Frame{offset, *header};
}

bool Mp3Stream::startsRun(int64_t offset) {
  for (int count = 0; count < kFramesInRun; ++count) {
    const auto frame = frameAt(offset);
    if (!frame) return false;
    offset = frame->end();
  }
  return true;
}

}  // namespace deck
