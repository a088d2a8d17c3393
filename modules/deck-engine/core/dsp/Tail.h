#pragma once

#include <algorithm>

#include "Curves.h"
#include "Stereo.h"

namespace deck {

// The fade-out of sound that has been cut off. Whatever is about to jump first plays on into here
// for a few milliseconds. Tails add up, so a jump during another jump's fade cannot click.
class Tail {
 public:
  // Long enough to hide a step in a bass note, short enough to keep the attack of a kick.
  static constexpr double kFadeMs = 3;

  explicit Tail(double sampleRate)
      : fadeFrames_(std::min(kCapacity, static_cast<int>(sampleRate * kFadeMs / 1000))) {}

  int fadeFrames() const { return fadeFrames_; }
  bool isEmpty() const { return framesLeft_ == 0; }

  // What replaces a tail, `frame` frames after the cut. The two always sum to 1.
  float fadeInGain(int frame) const {
    return static_cast<float>(easeInOut(static_cast<double>(frame) / fadeFrames_));
  }

  // `playOn(Stereo)` fills chunks with what would have been heard next.
  template <typename PlayOn>
  void capture(PlayOn&& playOn) {
    const Stereo captured = captured_.first(fadeFrames_);
    captured.inChunks(playOn);
    const Stereo ring = ring_.first(kCapacity);
    for (int frame = 0; frame < fadeFrames_; ++frame) {
      const float gain = 1 - fadeInGain(frame);
      ring.left[(next_ + frame) % kCapacity] += gain * captured.left[frame];
      ring.right[(next_ + frame) % kCapacity] += gain * captured.right[frame];
    }
    framesLeft_ = fadeFrames_;
  }

  void clear() {
    ring_.first(kCapacity).clear();
    framesLeft_ = 0;
  }

  void addTo(const Stereo& out) {
    const Stereo ring = ring_.first(kCapacity);
    for (int frame = 0; frame < out.frames && framesLeft_ > 0; ++frame, --framesLeft_) {
      out.left[frame] += ring.left[next_];
      out.right[frame] += ring.right[next_];
      ring.left[next_] = ring.right[next_] = 0;
      next_ = (next_ + 1) % kCapacity;
    }
  }

 private:
  static constexpr int kCapacity = 1024;

  int fadeFrames_;
  StereoBuffer<kCapacity> captured_;
  StereoBuffer<kCapacity> ring_;
  int next_ = 0;
  int framesLeft_ = 0;
};

}  // namespace deck
