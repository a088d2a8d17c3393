#pragma once

#include "../dsp/Stereo.h"
#include "../dsp/Tail.h"
#include "../tape/Resampler.h"
#include "../tape/Tape.h"

namespace deck {

// One sound pad. Its few pages stay in the cache, so it sounds as soon as it is fired.
class OneShot {
 public:
  OneShot(double sampleRate, PageCache& cache, Resampler& resampler)
      : sampleRate_(sampleRate), resampler_(resampler), tape_(cache), tail_(sampleRate) {}

  void load(const Source& source) {
    tape_.load(source);
    place_ = source.frames;
  }

  void fire() {
    if (isPlaying()) tail_.capture([&](const Stereo& chunk) { playOn(chunk); });
    place_ = 0;
  }

  bool isPlaying() const { return place_ < tape_.source().frames; }
  void wantPages() { tape_.want(0, tape_.source().frames); }

  void addTo(const Stereo& out) {
    tail_.addTo(out);
    if (!isPlaying() || !tape_.has(place_, place_ + kChunkFrames)) return;
    StereoBuffer<kChunkFrames> buffer;
    playOn(buffer.first(out.frames));
    out.add(buffer.first(out.frames));
  }

 private:
  void playOn(const Stereo& out) {
    const double step = tape_.source().sampleRate / sampleRate_;
    resampler_.read(tape_, place_, step, step, out);
    place_ += out.frames * step;
  }

  double sampleRate_;
  Resampler& resampler_;
  Tape tape_;
  Tail tail_;
  double place_ = 0;
};

}  // namespace deck
