#include "Mp3Reader.h"

#include <algorithm>
#include <array>

namespace deck {
namespace {

// A packet's data may begin up to 511 bytes back, in earlier packets.
constexpr int kReservoirPackets = 32;
// The decoder's filters remember this many packets of sound.
constexpr int kOverlapPackets = 2;
constexpr int kDecoderDelayFrames = 529;

using Mp3Samples = std::array<int16_t, 2 * 1152>;

struct Mp3Trim {
  int leadingFrames = 0;
  int trailingFrames = 0;
};

// Encoders describe the file in a silent first packet. LAME and FFmpeg add how much silence they
// put around the music, and dropping it is what lets an album play without gaps.
Mp3Trim readMp3Trim(ByteWindow& bytes, const Mp3Frame& first) {
  constexpr int kVbriOffset = 36;
  constexpr int kDelayOffset = 21;
  const int64_t xing = first.offset + Mp3Header::kBytes + first.header.sideInfoBytes;
  if (bytes.matches(first.offset + kVbriOffset, "VBRI")) return {first.header.samples, 0};
  if (!bytes.matches(xing, "Xing") && !bytes.matches(xing, "Info")) return {};

  const uint64_t fields = bytes.bigEndian(xing + 4, 4);
  const int64_t encoder = xing + 8 + (fields & 1 ? 4 : 0) + (fields & 2 ? 4 : 0) +
                          (fields & 4 ? 100 : 0) + (fields & 8 ? 4 : 0);
  if (!bytes.matches(encoder, "LAME") && !bytes.matches(encoder, "Lav")) {
    return {first.header.samples, 0};
  }
  const int delayAndPadding = static_cast<int>(bytes.bigEndian(encoder + kDelayOffset, 3));
  return {first.header.samples + (delayAndPadding >> 12) + kDecoderDelayFrames,
          std::max(0, (delayAndPadding & 0xFFF) - kDecoderDelayFrames)};
}

}  // namespace

OpenedReader Mp3Reader::open(ByteSource& source, int64_t offset,
                             const std::vector<uint8_t>& savedIndex) {
  ByteWindow bytes(source);
  const auto first = Mp3Stream::findFirst(bytes, offset);
  if (!first) return {};
  OpenedReader opened;
  auto index = Mp3Index::restore(savedIndex, bytes, *first);
  if (!index) {
    index = Mp3Index::scan(source, *first);
    opened.newIndex = index->save(source.size());
  }
  opened.reader = std::make_unique<Mp3Reader>(source, *first, std::move(*index));
  return opened;
}

Mp3Reader::Mp3Reader(ByteSource& source, const Mp3Frame& first, Mp3Index index)
    : bytes_(source),
      stream_(bytes_, first.header),
      header_(first.header),
      index_(std::move(index)) {
  const Mp3Trim trim = readMp3Trim(bytes_, first);
  leadingFrames_ = trim.leadingFrames;
  frames_ = index_.frameCount * header_.samples - trim.leadingFrames - trim.trailingFrames;
}

bool Mp3Reader::decodeBlock(int64_t frame, Block& block) {
  const int64_t packet = (frame + leadingFrames_) / header_.samples;
  if (packet != nextPacket_) seek(packet);

  Mp3Samples samples;
  const int channels = decodePacket(samples.data());
  block.firstFrame = packet * header_.samples - leadingFrames_;
  block.left.assign(header_.samples, 0.0f);
  block.right.assign(header_.samples, 0.0f);
  for (int i = 0; channels > 0 && i < header_.samples; ++i) {
    block.left[i] = samples[i * channels] / 32768.0f;
    block.right[i] = samples[i * channels + channels - 1] / 32768.0f;
  }
  return true;
}

// Leaves the decoder as a straight decode up to `packet` would have.
void Mp3Reader::seek(int64_t packet) {
  const int64_t earliest = std::max<int64_t>(0, packet - kOverlapPackets - kReservoirPackets);
  const int64_t entry = earliest / Mp3Index::kFramesPerEntry;
  nextPacket_ = entry * Mp3Index::kFramesPerEntry;
  nextOffset_ = index_.offsets[static_cast<size_t>(entry)];
  ma_dr_mp3dec_init(&decoder_);
  Mp3Samples unheard;
  while (nextPacket_ < packet) {
    decodePacket(packet - nextPacket_ <= kOverlapPackets ? unheard.data() : nullptr);
  }
}

// Returns the count of channels, or 0 for a damaged packet. With nowhere to put samples it only
// fills the reservoir, which costs next to nothing.
int Mp3Reader::decodePacket(int16_t* samples) {
  ++nextPacket_;
  const auto packet = stream_.frameFrom(nextOffset_);
  const uint8_t* data = packet ? bytes_.at(packet->offset, packet->header.frameBytes) : nullptr;
  if (!data) return 0;
  nextOffset_ = packet->end();
  ma_dr_mp3dec_frame_info info{};
  const int decoded =
      ma_dr_mp3dec_decode_frame(&decoder_, data, packet->header.frameBytes, samples, &info);
  return decoded == header_.samples ? info.channels : 0;
}

}  // namespace deck
