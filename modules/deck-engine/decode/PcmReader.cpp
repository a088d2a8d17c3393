#include "PcmReader.h"

#include <bit>
#include <cstring>

#include "StereoMix.h"

namespace deck {
namespace {

// ITU-T G.711: a sign, a 3-bit exponent and a 4-bit mantissa.
float fromALaw(uint8_t stored) {
  const int bits = stored ^ 0x55;
  const int exponent = bits >> 4 & 7;
  const int mantissa = (bits & 15) << 4 | 8;
  const int size = exponent == 0 ? mantissa : (mantissa | 0x100) << (exponent - 1);
  return (bits & 0x80 ? size : -size) / 32768.0f;
}

float fromMuLaw(uint8_t stored) {
  constexpr int kBias = 0x84;
  const int bits = stored ^ 0xFF;
  const int size = ((((bits & 15) << 3) + kBias) << (bits >> 4 & 7)) - kBias;
  return (bits & 0x80 ? -size : size) / 32768.0f;
}

template <typename Float, typename Bits>
float fromFloatBits(Bits bits) {
  Float value;
  std::memcpy(&value, &bits, sizeof value);
  return static_cast<float>(value);
}

float pcmSample(const uint8_t* stored, const PcmLayout& layout) {
  const int count = layout.sampleBytes;
  uint64_t bits = 0;
  for (int i = 0; i < count; ++i) bits = bits << 8 | stored[layout.bigEndian ? i : count - 1 - i];
  switch (layout.encoding) {
    case PcmEncoding::kUnsigned:
      return (*stored - 128) / 128.0f;
    case PcmEncoding::kALaw:
      return fromALaw(*stored);
    case PcmEncoding::kMuLaw:
      return fromMuLaw(*stored);
    case PcmEncoding::kFloat:
      return count == 8 ? fromFloatBits<double>(bits)
                        : fromFloatBits<float>(static_cast<uint32_t>(bits));
    default:
      return static_cast<float>(static_cast<int32_t>(bits << (32 - 8 * count))) / 2147483648.0f;
  }
}

// Most WAV files are this, and the general path would take longer than analysing them does.
bool isCdFormat(const PcmLayout& layout) {
  return layout.channels == 2 && layout.sampleBytes == 2 && !layout.bigEndian;
}

void splitCdFrames(const uint8_t* stored, int frames, float* left, float* right) {
  static_assert(std::endian::native == std::endian::little);
  for (int frame = 0; frame < frames; ++frame) {
    int32_t pair;
    std::memcpy(&pair, stored + frame * sizeof pair, sizeof pair);
    left[frame] = static_cast<int16_t>(pair) / 32768.0f;
    right[frame] = static_cast<float>(pair >> 16) / 32768.0f;
  }
}

bool hasSensibleSampleSize(const PcmLayout& layout) {
  const int bytes = layout.sampleBytes;
  if (layout.encoding == PcmEncoding::kFloat) return bytes == 4 || bytes == 8;
  return layout.encoding == PcmEncoding::kSigned ? bytes >= 1 && bytes <= 4 : bytes == 1;
}

}  // namespace

std::unique_ptr<AudioReader> PcmReader::open(ByteSource& source, const PcmLayout& layout) {
  if (layout.channels < 1 || layout.channels > kMostChannels || !hasSensibleSampleSize(layout)) {
    return nullptr;
  }
  return std::make_unique<PcmReader>(source, layout);
}

void PcmReader::decode(int64_t firstFrame, int count, float* left, float* right) {
  stored_.resize(static_cast<size_t>(count) * frameBytes());
  const int64_t offset = layout_.dataOffset + firstFrame * frameBytes();
  const int given =
      static_cast<int>(source_.read(offset, stored_.data(), stored_.size()) / frameBytes());
  if (isCdFormat(layout_)) return splitCdFrames(stored_.data(), given, left, right);
  interleaved_.resize(static_cast<size_t>(given) * layout_.channels);
  for (size_t i = 0; i < interleaved_.size(); ++i) {
    interleaved_[i] = pcmSample(&stored_[i * layout_.sampleBytes], layout_);
  }
  mixToStereo(interleaved_.data(), layout_.channels, given, left, right);
}

}  // namespace deck
