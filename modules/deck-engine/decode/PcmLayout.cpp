#include "PcmLayout.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

constexpr int kChunkHeadBytes = 8;

struct Chunk {
  int64_t offset;
  int64_t bytes;
};

bool hasChunkName(ByteWindow& bytes, int64_t offset) {
  const uint8_t* name = bytes.at(offset, 4);
  return name && std::all_of(name, name + 4, [](uint8_t c) { return c >= ' ' && c <= '~'; });
}

std::optional<Chunk> findChunk(ByteWindow& bytes, int64_t start, bool bigEndian,
                               std::string_view name) {
  constexpr int kFileHeadBytes = 12;
  constexpr int kMostChunks = 1000;
  int64_t offset = start + kFileHeadBytes;
  for (int count = 0; count < kMostChunks && offset < bytes.size(); ++count) {
    const auto size = static_cast<int64_t>(bigEndian ? bytes.bigEndian(offset + 4, 4)
                                                     : bytes.littleEndian(offset + 4, 4));
    if (bytes.matches(offset, name)) return Chunk{offset + kChunkHeadBytes, size};
    offset += kChunkHeadBytes + size;
    // A chunk of odd size is padded with a zero, which some writers forget.
    if (size % 2 == 1 && !hasChunkName(bytes, offset)) ++offset;
  }
  return std::nullopt;
}

// A size that was never filled in, or is too large, means "to the end of the file".
int64_t trueDataBytes(ByteWindow& bytes, int64_t offset, int64_t stated) {
  constexpr int64_t kUnknownSize = 0xFFFFFFFF;
  const int64_t present = bytes.size() - offset;
  const bool unfilled = stated <= 0 || stated == kUnknownSize;
  return unfilled ? present : std::min(stated, present);
}

std::optional<PcmEncoding> wavEncoding(uint64_t tag, int sampleBytes) {
  switch (tag) {
    case 0x01:
      return sampleBytes == 1 ? PcmEncoding::kUnsigned : PcmEncoding::kSigned;
    case 0x03:
      return PcmEncoding::kFloat;
    case 0x06:
      return PcmEncoding::kALaw;
    case 0x07:
      return PcmEncoding::kMuLaw;
    case 0x55:
      return PcmEncoding::kMp3;
    default:
      return std::nullopt;
  }
}

bool applyAifcCompression(ByteWindow& bytes, int64_t offset, PcmLayout& layout) {
  struct Compression {
    std::string_view name;
    PcmEncoding encoding;
    int sampleBytes;  // 0: as the header says
  };
  static constexpr Compression kCompressions[] = {
      {"NONE", PcmEncoding::kSigned, 0}, {"twos", PcmEncoding::kSigned, 0},
      {"sowt", PcmEncoding::kSigned, 0}, {"in24", PcmEncoding::kSigned, 3},
      {"in32", PcmEncoding::kSigned, 4}, {"raw ", PcmEncoding::kUnsigned, 1},
      {"fl32", PcmEncoding::kFloat, 4},  {"FL32", PcmEncoding::kFloat, 4},
      {"fl64", PcmEncoding::kFloat, 8},  {"FL64", PcmEncoding::kFloat, 8},
      {"alaw", PcmEncoding::kALaw, 1},   {"ALAW", PcmEncoding::kALaw, 1},
      {"ulaw", PcmEncoding::kMuLaw, 1},  {"ULAW", PcmEncoding::kMuLaw, 1},
  };
  for (const Compression& compression : kCompressions) {
    if (!bytes.matches(offset, compression.name)) continue;
    layout.encoding = compression.encoding;
    layout.bigEndian = compression.name != "sowt";
    if (compression.sampleBytes > 0) layout.sampleBytes = compression.sampleBytes;
    return true;
  }
  return false;
}

// AIFF states its sample rate as an 80-bit float.
int aiffSampleRate(ByteWindow& bytes, int64_t offset) {
  constexpr int kExponentBias = 16383;
  const int exponent = static_cast<int>(bytes.bigEndian(offset, 2)) - kExponentBias;
  const auto mantissa = static_cast<double>(bytes.bigEndian(offset + 2, 8));
  return exponent < 30 ? static_cast<int>(std::lround(std::ldexp(mantissa, exponent - 63))) : 0;
}

}  // namespace

std::optional<PcmLayout> PcmLayout::ofWav(ByteWindow& bytes, int64_t start) {
  constexpr uint64_t kExtensibleTag = 0xFFFE;
  const auto format = findChunk(bytes, start, false, "fmt ");
  const auto data = findChunk(bytes, start, false, "data");
  if (!format || !data) return std::nullopt;
  const auto field = [&](int offset, int count) {
    return bytes.littleEndian(format->offset + offset, count);
  };

  PcmLayout layout{.format = "wav", .bigEndian = false};
  layout.channels = static_cast<int>(field(2, 2));
  layout.sampleRate = static_cast<int>(field(4, 4));
  layout.sampleBytes = static_cast<int>((field(14, 2) + 7) / 8);
  // Some recorders keep 24 bits in the top of four bytes, and only the frame's size tells.
  if (layout.sampleBytes == 3 && field(12, 2) == 4 * field(2, 2)) layout.sampleBytes = 4;
  const uint64_t tag = field(0, 2) == kExtensibleTag ? field(24, 2) : field(0, 2);
  const auto encoding = wavEncoding(tag, layout.sampleBytes);
  if (!encoding) return std::nullopt;
  layout.encoding = *encoding;

  const auto largeSizes = findChunk(bytes, start, false, "ds64");
  const int64_t stated = largeSizes
                             ? static_cast<int64_t>(bytes.littleEndian(largeSizes->offset + 8, 8))
                             : data->bytes;
  layout.dataOffset = data->offset;
  layout.dataBytes = trueDataBytes(bytes, data->offset, stated);
  return layout;
}

std::optional<PcmLayout> PcmLayout::ofAiff(ByteWindow& bytes, int64_t start) {
  constexpr int kSoundHeadBytes = 8;
  const auto common = findChunk(bytes, start, true, "COMM");
  const auto sound = findChunk(bytes, start, true, "SSND");
  if (!common || !sound) return std::nullopt;

  PcmLayout layout{.format = "aiff", .bigEndian = true};
  layout.channels = static_cast<int>(bytes.bigEndian(common->offset, 2));
  layout.sampleBytes = static_cast<int>((bytes.bigEndian(common->offset + 6, 2) + 7) / 8);
  layout.sampleRate = aiffSampleRate(bytes, common->offset + 8);
  if (bytes.matches(start + 8, "AIFC") &&
      !applyAifcCompression(bytes, common->offset + 18, layout)) {
    return std::nullopt;
  }

  const int64_t skipped = kSoundHeadBytes + static_cast<int64_t>(bytes.bigEndian(sound->offset, 4));
  layout.dataOffset = sound->offset + skipped;
  layout.dataBytes = trueDataBytes(bytes, layout.dataOffset, sound->bytes - skipped);
  return layout;
}

}  // namespace deck
