#include "Tape.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Curves.h"
#include "../dsp/Tail.h"

namespace deck {
namespace {

constexpr int kLoopEdgeFrames = kPageFrames / 4;

}  // namespace

void Tape::load(const Source& source) {
  source_ = source;
  previous_ = next_ = {};
  loop_.reset();
}

void Tape::joinNext(const Source& next) {
  next_ = next.sampleRate == source_.sampleRate ? next : Source{};
}

void Tape::stepToNext() {
  previous_ = source_;
  source_ = next_;
  next_ = {};
}

void Tape::notePlace(double place) {
  if (!loop_ || loop_->entered || place < loop_->start) return;
  // From then on its end lies just behind the playhead, and play must not have to wait for that.
  loop_->entered = has(loop_->end - kLoopEdgeFrames, loop_->end);
}

void Tape::wantLoopEdges() {
  if (loop_) want(loop_->end - kLoopEdgeFrames, loop_->end + kLoopEdgeFrames);
}

double Tape::trackFrame(double place) const {
  if (!loop_ || (!loop_->entered && place < loop_->start)) return place;
  const double length = loop_->end - loop_->start;
  return place - length * std::floor((place - loop_->start) / length);
}

double Tape::confine(double place) const {
  if (loop_) return loop_->entered ? place : std::max(place, 0.0);
  return std::clamp<double>(place, 0, source_.frames);
}

template <typename Visit>
void Tape::forEachRun(int64_t from, int64_t to, Visit&& visit) const {
  for (int64_t place = from; place < to;) {
    const auto frame = static_cast<int64_t>(trackFrame(place));
    int64_t count = to - place;
    if (frame < 0) {
      count = std::min(count, -frame);
      visit(previous_, previous_.frames + frame, count, place - from);
    } else if (frame >= source_.frames) {
      visit(next_, frame - source_.frames, count, place - from);
    } else {
      count = std::min(count, (loop_ ? loop_->end : source_.frames) - frame);
      visit(source_, frame, count, place - from);
    }
    place += count;
  }
}

template <typename Visit>
void Tape::forEachNeed(double from, double to, Visit&& visit) const {
  const auto first = static_cast<int64_t>(std::floor(from));
  const auto last = static_cast<int64_t>(std::ceil(to));
  forEachRun(first, last, [&](const Source& source, int64_t frame, int64_t count, int64_t) {
    // The host has closed the previous track, so its pages are used only while they last.
    if (&source != &previous_) visit(source, frame, frame + count);
    if (loop_ && frame + count > loop_->end - seamFrames()) {
      visit(source, loop_->start - seamFrames(), loop_->start);
    }
  });
}

void Tape::want(double from, double to) {
  forEachNeed(from, to, [&](const Source& source, int64_t first, int64_t last) {
    cache_.want(source, first, last);
  });
}

bool Tape::has(double from, double to) const {
  bool all = true;
  forEachNeed(from, to, [&](const Source& source, int64_t first, int64_t last) {
    all = all && cache_.has(source, first, last);
  });
  return all;
}

void Tape::read(int64_t from, const Stereo& out) const {
  forEachRun(from, from + out.frames,
             [&](const Source& source, int64_t frame, int64_t count, int64_t offset) {
               const Stereo run = out.part(static_cast<int>(offset), static_cast<int>(count));
               cache_.copy(source, frame, run);
               if (loop_ && &source == &source_) blendSeam(frame, run);
             });
}

int64_t Tape::seamFrames() const {
  return static_cast<int64_t>(source_.framesOf(Tail::kFadeMs));
}

// The end of a loop fades into what comes before its start, which leaves its first beat whole.
void Tape::blendSeam(int64_t frame, const Stereo& run) const {
  const int64_t seamStart = loop_->end - seamFrames();
  const auto skipped = static_cast<int>(std::clamp<int64_t>(seamStart - frame, 0, run.frames));
  if (skipped == run.frames) return;
  int64_t at = frame + skipped;
  StereoBuffer<kChunkFrames> buffer;
  run.part(skipped, run.frames - skipped).inChunks([&](const Stereo& chunk) {
    const Stereo leadIn = buffer.first(chunk.frames);
    cache_.copy(source_, at - (loop_->end - loop_->start), leadIn);
    for (int index = 0; index < chunk.frames; ++index, ++at) {
      const auto share = static_cast<float>(easeInOut((at - seamStart + 0.5) / seamFrames()));
      chunk.left[index] += share * (leadIn.left[index] - chunk.left[index]);
      chunk.right[index] += share * (leadIn.right[index] - chunk.right[index]);
    }
  });
}

}  // namespace deck
