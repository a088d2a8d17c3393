#include "BlockReader.h"

#include <algorithm>

namespace deck {

void BlockReader::decode(int64_t firstFrame, int count, float* left, float* right) {
  const int64_t end = firstFrame + count;
  for (int64_t frame = firstFrame; frame < end; frame = block_.end()) {
    const bool held = frame >= block_.firstFrame && frame < block_.end();
    if (!held && !(decodeBlock(frame, block_) && frame < block_.end())) {
      block_ = {};
      return;
    }
    const int64_t from = std::max(frame, block_.firstFrame);
    const int64_t copied = std::min(end, block_.end()) - from;
    if (copied <= 0) return;
    std::copy_n(block_.left.data() + (from - block_.firstFrame), copied,
                left + (from - firstFrame));
    std::copy_n(block_.right.data() + (from - block_.firstFrame), copied,
                right + (from - firstFrame));
  }
}

}  // namespace deck
