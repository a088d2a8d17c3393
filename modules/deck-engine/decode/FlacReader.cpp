#include "FlacReader.h"

#include <audioapi/libs/miniaudio/miniaudio.h>

#include <algorithm>

#include "StereoMix.h"

namespace deck {
namespace {

// About two packets of CD audio. Within this, walking beats searching.
constexpr int64_t kFlacWalkBytes = 24 * 1024;

}  // namespace

FlacReader::FlacReader(ByteSource& source, int64_t start) : stream_(source, start) {
  const auto first = decodeFirstPacket(stream_.firstPacketOffset(), stream_.size());
  if (!first) return;
  startFrame_ = first->firstFrame;
  frames_ = lastEndFrame() - startFrame_;
}

FlacReader::FlacReader(std::unique_ptr<ByteSource> unwrapped, int64_t start, const char* format)
    : FlacReader(*unwrapped, start) {
  unwrapped_ = std::move(unwrapped);
  format_ = format;
}

bool FlacReader::decodeBlock(int64_t frame, Block& block) {
  const int64_t wanted = startFrame_ + frame;
  auto packet =
      decodeFirstPacket(wanted == nextFrame_ ? nextOffset_ : offsetBefore(wanted), stream_.size());
  while (packet && packet->endFrame() <= wanted) {
    packet = decodeFirstPacket(nextOffset_, stream_.size());
  }
  if (!packet) return false;
  block.firstFrame = packet->firstFrame - startFrame_;
  block.left.resize(packet->frames);
  block.right.resize(packet->frames);
  mixToStereo(interleaved_.data(), stream_.channels(), packet->frames, block.left.data(),
              block.right.data());
  return true;
}

int64_t FlacReader::offsetBefore(int64_t streamFrame) {
  int64_t low = stream_.firstPacketOffset();
  int64_t high = stream_.size();
  while (high - low > kFlacWalkBytes) {
    const int64_t middle = low + (high - low) / 2;
    const auto packet = decodeFirstPacket(middle, high);
    if (packet && packet->firstFrame <= streamFrame) {
      low = packet->offset;
    } else {
      high = middle;
    }
  }
  return low;
}

int64_t FlacReader::lastEndFrame() {
  auto packet = decodeFirstPacket(offsetBefore(INT64_MAX), stream_.size());
  int64_t end = 0;
  for (; packet; packet = decodeFirstPacket(nextOffset_, stream_.size())) end = packet->endFrame();
  return end;
}

// Decoding checks a packet's CRC, which weeds out false headers along with damage.
std::optional<FlacPacket> FlacReader::decodeFirstPacket(int64_t offset, int64_t limit) {
  nextFrame_ = -1;
  auto packet = stream_.findPacket(offset, limit);
  while (packet && !decodePacket(*packet)) packet = stream_.findPacket(packet->offset + 1, limit);
  if (packet) nextFrame_ = packet->endFrame();
  return packet;
}

bool FlacReader::decodePacket(const FlacPacket& packet) {
  nextOffset_ = stream_.copyAsFile(packet, packetFile_);
  ma_decoder_config config = ma_decoder_config_init(ma_format_f32, stream_.channels(), 0);
  config.encodingFormat = ma_encoding_format_flac;
  ma_decoder decoder;
  if (ma_decoder_init_memory(packetFile_.data(), packetFile_.size(), &config, &decoder) !=
      MA_SUCCESS) {
    return false;
  }
  interleaved_.resize(static_cast<size_t>(packet.frames) * stream_.channels());
  ma_uint64 decoded = 0;
  ma_decoder_read_pcm_frames(&decoder, interleaved_.data(), packet.frames, &decoded);
  ma_decoder_uninit(&decoder);
  return decoded == static_cast<ma_uint64>(packet.frames);
}

}  // namespace deck
