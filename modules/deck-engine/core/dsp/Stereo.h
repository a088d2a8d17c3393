#pragma once

#include <algorithm>
#include <array>

namespace deck {

// The core works in chunks of at most this many frames, whatever block size the device asks for,
// so that it moves and sounds alike on every device.
constexpr int kChunkFrames = 32;

// A view of planar stereo frames.
struct Stereo {
  float* left;
  float* right;
  int frames;

  float* operator[](int channel) const { return channel == 0 ? left : right; }
  Stereo part(int from, int count) const { return {left + from, right + from, count}; }

  void clear() const {
    std::fill_n(left, frames, 0.0f);
    std::fill_n(right, frames, 0.0f);
  }

  void add(const Stereo& other) const {
    for (int frame = 0; frame < frames; ++frame) {
      left[frame] += other.left[frame];
      right[frame] += other.right[frame];
    }
  }

  void scale(int frame, float gain) const {
    left[frame] *= gain;
    right[frame] *= gain;
  }

  // Calls `work` on each chunk in turn.
  template <typename Work>
  void inChunks(Work&& work) const {
    for (int done = 0; done < frames; done += kChunkFrames) {
      work(part(done, std::min(kChunkFrames, frames - done)));
    }
  }
};

template <int kFrames>
class StereoBuffer {
 public:
  Stereo first(int frames) { return {left_.data(), right_.data(), frames}; }

 private:
  std::array<float, kFrames> left_{};
  std::array<float, kFrames> right_{};
};

}  // namespace deck
