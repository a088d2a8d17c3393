#pragma once

#include <cstdint>
#include <optional>

#include "../dsp/Stereo.h"
#include "PageCache.h"
#include "Source.h"

namespace deck {

// A track as one endless signal. A loop repeats along it, and the neighbouring tracks carry on
// from its ends, so the resampler and the stretcher cross those seams without knowing of them.
// Places on the tape are frames of the source; inside a loop they keep counting past its edges.
class Tape {
 public:
  struct Loop {
    int64_t start;
    int64_t end;
    // Once play has come into the loop, it wraps backwards as well.
    bool entered;
  };

  explicit Tape(PageCache& cache) : cache_(cache) {}

  void load(const Source& source);
  const Source& source() const { return source_; }

  // Only a track of the same sample rate can be joined on; another is ignored.
  void joinNext(const Source& next);
  bool isJoined() const { return static_cast<bool>(next_); }
  // The joined track becomes the source: every place is now less by the old one's length.
  void stepToNext();
  void forgetPrevious() { previous_ = {}; }

  const std::optional<Loop>& loop() const { return loop_; }
  void setLoop(const std::optional<Loop>& loop) { loop_ = loop; }
  void notePlace(double place);
  // The frame of the track that sounds at this place.
  double trackFrame(double place) const;
  // The nearest place that is within the track.
  double confine(double place) const;

  void want(double from, double to);
  void wantLoopEdges();
  bool has(double from, double to) const;
  void read(int64_t from, const Stereo& out) const;

 private:
  // Calls `visit(source, frame, count, offset)` for each unbroken run in this part of the tape.
  template <typename Visit>
  void forEachRun(int64_t from, int64_t to, Visit&& visit) const;
  template <typename Visit>
  void forEachNeed(double from, double to, Visit&& visit) const;
  int64_t seamFrames() const;
  void blendSeam(int64_t frame, const Stereo& run) const;

  PageCache& cache_;
  Source previous_;
  Source source_;
  Source next_;
  std::optional<Loop> loop_;
};

}  // namespace deck
