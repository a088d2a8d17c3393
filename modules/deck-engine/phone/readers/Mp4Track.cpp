#include "Mp4Track.h"

#include <cinttypes>
#include <cstdio>

#include "ByteCursor.h"

namespace deck {
namespace {

constexpr int kDemuxerBufferBytes = 32 * 1024;

FfmpegPointer<AVIOContext> inputOf(ByteCursor& cursor) {
  const auto read = [](void* opaque, uint8_t* destination, int count) {
    const size_t got = ByteCursor::read(opaque, destination, count);
    return got > 0 ? static_cast<int>(got) : AVERROR_EOF;
  };
  const auto seek = [](void* opaque, int64_t offset, int whence) -> int64_t {
    if (whence & AVSEEK_SIZE) return ByteCursor::size(opaque);
    const bool moved = ByteCursor::seek(opaque, offset, whence & ~AVSEEK_FORCE) == 0;
    return moved ? ByteCursor::tell(opaque) : -1;
  };
  auto* buffer = static_cast<uint8_t*>(av_malloc(kDemuxerBufferBytes));
  return FfmpegPointer<AVIOContext>(
      avio_alloc_context(buffer, kDemuxerBufferBytes, 0, &cursor, read, nullptr, seek));
}

// The demuxer is named, since FFmpeg would otherwise take a playlist and follow its addresses.
FfmpegPointer<AVFormatContext> openDemuxer(AVIOContext& input) {
  AVFormatContext* format = avformat_alloc_context();
  format->pb = &input;
  avformat_open_input(&format, "", av_find_input_format("mov"), nullptr);
  return FfmpegPointer<AVFormatContext>(format);
}

// Finds the track, and has the demuxer pass over every other.
AVStream* selectTrack(AVFormatContext& format) {
  AVStream* selected = nullptr;
  for (unsigned index = 0; index < format.nb_streams; ++index) {
    AVStream* stream = format.streams[index];
    const AVCodecID codec = stream->codecpar->codec_id;
    if (!selected && (codec == AV_CODEC_ID_AAC || codec == AV_CODEC_ID_ALAC)) {
      selected = stream;
    } else {
      stream->discard = AVDISCARD_ALL;
    }
  }
  return selected;
}

FfmpegPointer<AVCodecContext> openDecoder(const AVCodecParameters& parameters) {
  const AVCodec* codec = avcodec_find_decoder(parameters.codec_id);
  FfmpegPointer<AVCodecContext> decoder(avcodec_alloc_context3(codec));
  const bool opened = codec && avcodec_parameters_to_context(decoder.get(), &parameters) >= 0 &&
                      avcodec_open2(decoder.get(), codec, nullptr) >= 0;
  return opened ? std::move(decoder) : nullptr;
}

// FFmpeg puts the delay on the first packet, whether an edit list or a tag gave it.
int64_t readLeadingFrames(AVFormatContext& format, const AVStream& stream) {
  const FfmpegPointer<AVPacket> packet(av_packet_alloc());
  // Artwork comes first, even though its stream is passed over.
  do {
    av_packet_unref(packet.get());
    if (av_read_frame(&format, packet.get()) < 0) return 0;
  } while (packet->stream_index != stream.index);
  size_t size = 0;
  const uint8_t* skip = av_packet_get_side_data(packet.get(), AV_PKT_DATA_SKIP_SAMPLES, &size);
  return size >= 4 ? skip[0] | skip[1] << 8 | skip[2] << 16 | int64_t{skip[3]} << 24 : 0;
}

std::vector<Mp4Track::Packet> listPackets(AVFormatContext& format, AVStream& stream,
                                          int64_t fileBytes) {
  if (stream.nb_frames == 0) {
    // A fragmented file lists its packets only as it is read.
    stream.discard = AVDISCARD_ALL;
    const FfmpegPointer<AVPacket> packet(av_packet_alloc());
    while (av_read_frame(&format, packet.get()) >= 0) av_packet_unref(packet.get());
  }
  std::vector<Mp4Track::Packet> packets;
  const int count = avformat_index_get_entries_count(&stream);
  for (int index = 0; index < count; ++index) {
    const AVIndexEntry& entry = *avformat_index_get_entry(&stream, index);
    if (entry.size < 0 || entry.pos > fileBytes - entry.size) break;
    packets.push_back({entry.pos, entry.size});
  }
  return packets;
}

// Apple's encoders give the exact length in a tag, and count their padding in the track's own.
double claimedSecondsOf(const AVFormatContext& format, const AVStream& stream) {
  const AVDictionaryEntry* gapless = av_dict_get(format.metadata, "iTunSMPB", nullptr, 0);
  uint64_t units = 0;
  const bool tagged = gapless && std::sscanf(gapless->value, "%*x %*x %*x %" SCNx64, &units) == 1;
  const double length = tagged ? static_cast<double>(units) : static_cast<double>(stream.duration);
  return length * av_q2d(stream.time_base);
}

}  // namespace

std::optional<Mp4Track> Mp4Track::of(ByteSource& source) {
  ByteCursor cursor(source);
  const FfmpegPointer<AVIOContext> input = inputOf(cursor);
  const FfmpegPointer<AVFormatContext> format = openDemuxer(*input);
  AVStream* stream = format ? selectTrack(*format) : nullptr;
  if (!stream) return std::nullopt;

  Mp4Track track;
  track.decoder = openDecoder(*stream->codecpar);
  track.leadingFrames = readLeadingFrames(*format, *stream);
  track.packets = listPackets(*format, *stream, source.size());
  track.claimedSeconds = claimedSecondsOf(*format, *stream);
  if (!track.decoder || track.packets.empty()) return std::nullopt;
  return track;
}

}  // namespace deck
