#include "FlacStream.h"

#include <algorithm>
#include <array>
#include <bit>

// The layouts here are those of RFC 9639, sections 8 and 9.1.
namespace deck {
namespace {

constexpr int kFlacHeadBytes = 42;
constexpr int kLongestFlacHeaderBytes = 16;
constexpr uint8_t kLastMetadataBlock = 0x80;

uint8_t flacHeaderCrc(const uint8_t* bytes, int count) {
  uint8_t crc = 0;
  for (int i = 0; i < count; ++i) {
    crc ^= bytes[i];
    for (int bit = 0; bit < 8; ++bit) crc = static_cast<uint8_t>(crc << 1 ^ (crc & 0x80 ? 7 : 0));
  }
  return crc;
}

// A number of up to 36 bits, coded as UTF-8 codes a character.
int64_t takeCodedNumber(const uint8_t*& cursor) {
  const int length = std::min(std::countl_one(*cursor), 7);
  int64_t number = *cursor++ & 0x7F >> length;
  for (int i = 1; i < length; ++i) number = number << 6 | (*cursor++ & 0x3F);
  return number;
}

int takePacketFrames(int code, const uint8_t*& cursor) {
  if (code == 0) return 0;
  if (code == 1) return 192;
  if (code <= 5) return 144 << code;
  if (code >= 8) return 1 << code;
  int stated = *cursor++;
  if (code == 7) stated = stated << 8 | *cursor++;
  return stated + 1;
}

// After damaged metadata, packets are sought from the last block that made sense.
int64_t skipFlacMetadata(ByteWindow& bytes, int64_t offset) {
  constexpr int kLastKnownType = 6;
  for (;;) {
    const uint64_t head = bytes.bigEndian(offset, 4);
    const int64_t next = offset + 4 + static_cast<int64_t>(head & 0xFFFFFF);
    if (head == 0 || (head >> 24 & 0x7F) > kLastKnownType || next > bytes.size()) return offset;
    if (head >> 24 & kLastMetadataBlock) return next;
    offset = next;
  }
}

}  // namespace

FlacStream::FlacStream(ByteSource& source, int64_t start) : bytes_(source) {
  const uint8_t* head = bytes_.at(start, kFlacHeadBytes);
  if (!head) return;
  fileHead_.assign(head, head + kFlacHeadBytes);
  fileHead_[4] = kLastMetadataBlock;
  largestPacketFrames_ = static_cast<int>(bytes_.bigEndian(start + 10, 2));
  packetsVary_ = bytes_.bigEndian(start + 8, 2) != bytes_.bigEndian(start + 10, 2);
  const uint64_t fields = bytes_.bigEndian(start + 18, 4);
  sampleRate_ = static_cast<int>(fields >> 12);
  channels_ = static_cast<int>(fields >> 9 & 7) + 1;
  sampleBits_ = static_cast<int>(fields >> 4 & 31) + 1;
  firstPacketOffset_ = skipFlacMetadata(bytes_, start + 4);
}

std::optional<FlacPacket> FlacStream::findPacket(int64_t offset, int64_t limit) {
  for (; (offset = bytes_.findSyncByte(offset, limit)) >= 0; ++offset) {
    if (const auto packet = packetAt(offset)) return packet;
  }
  return std::nullopt;
}

int64_t FlacStream::copyAsFile(const FlacPacket& packet, std::vector<uint8_t>& file) {
  // A packet does not state its size. It ends at its successor, and is never much larger than the
  // same samples uncompressed.
  const int64_t uncompressedBytes = int64_t{packet.frames} * channels_ * (sampleBits_ + 1) / 8;
  const int64_t limit = std::min(size(), packet.offset + 2 * uncompressedBytes + 256);
  auto next = findPacket(packet.offset + 1, limit);
  while (next && next->firstFrame != packet.endFrame()) next = findPacket(next->offset + 1, limit);

  const auto count = static_cast<size_t>((next ? next->offset : limit) - packet.offset);
  file = fileHead_;
  if (const uint8_t* data = bytes_.at(packet.offset, count))
    file.insert(file.end(), data, data + count);
  return next ? next->offset : packet.offset + 1;
}

std::optional<FlacPacket> FlacStream::packetAt(int64_t offset) {
  static constexpr int kSampleBits[] = {0, 8, 12, -1, 16, 20, 24, 32};
  // A silent last packet is shorter than the longest header.
  std::array<uint8_t, kLongestFlacHeaderBytes> header{};
  const auto present = static_cast<size_t>(std::min<int64_t>(header.size(), size() - offset));
  const uint8_t* stored = bytes_.at(offset, present);
  if (!stored) return std::nullopt;
  std::copy_n(stored, present, header.begin());
  if ((header[1] & 0xFE) != 0xF8 || header[3] & 1) return std::nullopt;

  const int channelCode = header[3] >> 4;
  const int channels = channelCode < 8 ? channelCode + 1 : channelCode <= 10 ? 2 : 0;
  const int sampleBits = kSampleBits[header[3] >> 1 & 7];
  if (channels != channels_ || (sampleBits != 0 && sampleBits != sampleBits_)) return std::nullopt;

  const uint8_t* cursor = &header[4];
  const int64_t number = takeCodedNumber(cursor);
  const int frames = takePacketFrames(header[2] >> 4, cursor);
  const int rateCode = header[2] & 15;
  cursor += rateCode == 12 ? 1 : rateCode > 12 ? 2 : 0;
  const int length = static_cast<int>(cursor - header.data());
  if (frames == 0 || frames > largestPacketFrames_ ||
      *cursor != flacHeaderCrc(header.data(), length)) {
    return std::nullopt;
  }
  const bool countsFrames = header[1] & 1 || packetsVary_;
  return FlacPacket{offset, countsFrames ? number : number * largestPacketFrames_, frames};
}

}  // namespace deck
