#pragma once

#include <vector>

#include "AudioReader.h"

namespace deck {

// A reader for a codec that decodes a block at a time. It cuts ranges out of the blocks, and keeps
// the last block, in which the next range usually starts.
class BlockReader : public AudioReader {
 protected:
  struct Block {
    int64_t firstFrame = 0;
    std::vector<float> left;
    std::vector<float> right;

    int64_t end() const { return firstFrame + static_cast<int64_t>(left.size()); }
  };

  // Gives the block that holds `frame` or, if that one is lost, a later one. False if none is left.
  virtual bool decodeBlock(int64_t frame, Block& block) = 0;

 private:
  void decode(int64_t firstFrame, int count, float* left, float* right) final;

  Block block_;
};

}  // namespace deck
