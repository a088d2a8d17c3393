#include "Mp4Reader.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "../../decode/StereoMix.h"

namespace deck {
namespace {

// An AAC packet overlaps the one before, and HE-AAC's filters remember a few more.
constexpr int kAacPreRollPackets = 4;
// A file whose first packets all fail is not what it says.
constexpr int kPacketsToTry = 8;
// A claimed length that is shorter by more than this is wrong, and not the encoder's padding.
constexpr int kMostPaddingPackets = 4;

float sampleOf(const AVFrame& frame, int channel, int index) {
  const uint8_t* plane = frame.extended_data[channel];
  switch (frame.format) {
    case AV_SAMPLE_FMT_FLTP:
      return reinterpret_cast<const float*>(plane)[index];
    case AV_SAMPLE_FMT_S16P:
      return reinterpret_cast<const int16_t*>(plane)[index] * 0x1p-15f;
    case AV_SAMPLE_FMT_S32P:
      return static_cast<float>(reinterpret_cast<const int32_t*>(plane)[index]) * 0x1p-31f;
    default:
      return 0;
  }
}

}  // namespace

std::unique_ptr<AudioReader> Mp4Reader::open(ByteSource& source) {
  std::optional<Mp4Track> track = Mp4Track::of(source);
  return track ? std::make_unique<Mp4Reader>(source, std::move(*track)) : nullptr;
}

Mp4Reader::Mp4Reader(ByteSource& source, Mp4Track track)
    : source_(source), track_(std::move(track)) {
  // Only decoding tells the rate: HE-AAC doubles what its header says.
  const auto packets = static_cast<int64_t>(track_.packets.size());
  bool decoded = false;
  while (!decoded && nextPacket_ < std::min<int64_t>(packets, kPacketsToTry)) {
    decoded = decodePacket(nextPacket_);
  }
  if (!decoded) return;
  sampleRate_ = decoded_->sample_rate;
  packetFrames_ = decoded_->nb_samples;

  frames_ = packets * packetFrames_ - track_.leadingFrames;
  const double padding = static_cast<double>(frames_) - track_.claimedSeconds * sampleRate_;
  const bool isPadding = padding > 0 && padding < kMostPaddingPackets * packetFrames_;
  if (isPadding && track_.claimedSeconds > 0) frames_ -= std::llround(padding);
}

bool Mp4Reader::decodeBlock(int64_t frame, Block& block) {
  const int64_t wanted = (frame + track_.leadingFrames) / packetFrames_;
  const int preRoll = track_.decoder->codec_id == AV_CODEC_ID_AAC ? kAacPreRollPackets : 0;
  if (wanted < nextPacket_ || wanted > nextPacket_ + preRoll) {
    avcodec_flush_buffers(track_.decoder.get());
    nextPacket_ = std::max<int64_t>(0, wanted - preRoll);
  }
  while (nextPacket_ < wanted) decodePacket(nextPacket_);

  block.firstFrame = wanted * packetFrames_ - track_.leadingFrames;
  block.left.assign(packetFrames_, 0);
  block.right.assign(packetFrames_, 0);
  if (decodePacket(wanted)) mixDecoded(block);
  return true;
}

bool Mp4Reader::decodePacket(int64_t index) {
  nextPacket_ = index + 1;
  const auto [offset, size] = track_.packets[index];
  const FfmpegPointer<AVPacket> packet(av_packet_alloc());
  if (size == 0 || av_new_packet(packet.get(), size) < 0) return false;
  if (source_.read(offset, packet->data, size) != static_cast<size_t>(size)) return false;

  AVCodecContext* decoder = track_.decoder.get();
  if (avcodec_send_packet(decoder, packet.get()) < 0 ||
      avcodec_receive_frame(decoder, decoded_.get()) < 0) {
    // What is left of a damaged packet would otherwise come out in place of the next.
    avcodec_flush_buffers(decoder);
    return false;
  }
  const int channels = decoded_->ch_layout.nb_channels;
  return decoded_->nb_samples > 0 && channels >= 1 && channels <= kMostChannels;
}

void Mp4Reader::mixDecoded(Block& block) {
  const int channels = decoded_->ch_layout.nb_channels;
  const int count = std::min(decoded_->nb_samples, packetFrames_);
  interleaved_.resize(static_cast<size_t>(count) * channels);
  for (int channel = 0; channel < channels; ++channel) {
    for (int index = 0; index < count; ++index) {
      interleaved_[index * channels + channel] = sampleOf(*decoded_, channel, index);
    }
  }
  mixToStereo(interleaved_.data(), channels, count, block.left.data(), block.right.data());
}

}  // namespace deck
