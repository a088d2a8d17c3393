#include "OpusReader.h"

#include <algorithm>

#include "../../decode/StereoMix.h"

namespace deck {
namespace {

// The longest packet, 120 ms.
constexpr int kOpusBlockFrames = 5760;
// With the library's own 80 ms, a page would differ from its neighbour where they meet.
constexpr int64_t kOpusPreRollFrames = 20000;

constexpr OpusFileCallbacks kOpusInput{
    .read =
        [](void* cursor, unsigned char* destination, int count) {
          return static_cast<int>(ByteCursor::read(cursor, destination, count));
        },
    .seek = [](void* cursor, opus_int64 offset,
               int whence) { return ByteCursor::seek(cursor, offset, whence); },
    .tell = [](void* cursor) -> opus_int64 { return ByteCursor::tell(cursor); },
    .close = nullptr,
};

}  // namespace

std::unique_ptr<AudioReader> OpusReader::open(ByteSource& source) {
  auto reader = std::make_unique<OpusReader>(source);
  return reader->file_ ? std::move(reader) : nullptr;
}

OpusReader::OpusReader(ByteSource& source)
    : cursor_(source),
      file_(op_open_callbacks(&cursor_, &kOpusInput, nullptr, 0, nullptr), op_free),
      interleaved_(2 * kOpusBlockFrames) {}

bool OpusReader::decodeBlock(int64_t frame, Block& block) {
  OggOpusFile* file = file_.get();
  const int64_t start = std::max<int64_t>(0, frame - kOpusPreRollFrames);
  const int64_t next = op_pcm_tell(file);
  if ((next < start || next > frame) && op_pcm_seek(file, start) != 0) return false;

  int count = 0;
  do {
    count = op_read_float_stereo(file, interleaved_.data(), static_cast<int>(interleaved_.size()));
  } while (count == OP_HOLE || (count > 0 && op_pcm_tell(file) <= frame));
  if (count <= 0) return false;

  block.firstFrame = op_pcm_tell(file) - count;
  block.left.resize(count);
  block.right.resize(count);
  mixToStereo(interleaved_.data(), 2, count, block.left.data(), block.right.data());
  return true;
}

}  // namespace deck
