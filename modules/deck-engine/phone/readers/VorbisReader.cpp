#include "VorbisReader.h"

#include "../../decode/StereoMix.h"

namespace deck {
namespace {

constexpr int kVorbisBlockFrames = 4096;

constexpr ov_callbacks kVorbisInput{
    .read_func = [](void* destination, size_t size, size_t count,
                    void* cursor) { return ByteCursor::read(cursor, destination, size * count); },
    .seek_func = [](void* cursor, ogg_int64_t offset,
                    int whence) { return ByteCursor::seek(cursor, offset, whence); },
    .close_func = nullptr,
    .tell_func = [](void* cursor) { return static_cast<long>(ByteCursor::tell(cursor)); },
};

}  // namespace

std::unique_ptr<AudioReader> VorbisReader::open(ByteSource& source) {
  auto reader = std::make_unique<VorbisReader>(source);
  return reader->opened_ ? std::move(reader) : nullptr;
}

VorbisReader::VorbisReader(ByteSource& source) : cursor_(source) {
  opened_ = ov_open_callbacks(&cursor_, &file_, nullptr, 0, kVorbisInput) == 0;
  if (!opened_ || ov_info(&file_, 0)->channels > kMostChannels) return;
  sampleRate_ = static_cast<int>(ov_info(&file_, 0)->rate);
  frames_ = ov_pcm_total(&file_, -1);
}

VorbisReader::~VorbisReader() {
  if (opened_) ov_clear(&file_);
}

bool VorbisReader::decodeBlock(int64_t frame, Block& block) {
  if (ov_pcm_tell(&file_) != frame && ov_pcm_seek(&file_, frame) != 0) return false;
  float** planes = nullptr;
  int link = 0;
  long count = OV_HOLE;
  while (count == OV_HOLE) count = ov_read_float(&file_, &planes, kVorbisBlockFrames, &link);
  if (count <= 0) return false;
  // Files joined end to end can differ in their channels.
  const int channels = ov_info(&file_, link)->channels;
  if (channels > kMostChannels) return false;

  interleaved_.resize(count * channels);
  for (int channel = 0; channel < channels; ++channel) {
    for (long index = 0; index < count; ++index) {
      interleaved_[index * channels + channel] = planes[channel][index];
    }
  }
  block.firstFrame = ov_pcm_tell(&file_) - count;
  block.left.resize(count);
  block.right.resize(count);
  mixToStereo(interleaved_.data(), channels, static_cast<int>(count), block.left.data(),
              block.right.data(), ChannelOrder::kVorbis);
  return true;
}

}  // namespace deck
