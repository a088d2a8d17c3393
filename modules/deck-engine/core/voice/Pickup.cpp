#include "Pickup.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

constexpr double kLevelGlideMs = 0.6;

}  // namespace

Pickup::Pickup(double sampleRate, const Tape& tape, Resampler& resampler)
    : sampleRate_(sampleRate),
      tape_(tape),
      resampler_(resampler),
      stretcher_(sampleRate, tape, resampler),
      tail_(sampleRate),
      level_(sampleRate, kLevelGlideMs, 0) {}

bool Pickup::follow(double place, const Move& move, double level, const Stereo& out) {
  if (!canFollow(place, move.speedTo)) {
    rest(out);
    return false;
  }
  if (path_ != Path::direct) enter(Path::direct, place, level);
  head_ = place;
  level_.glideTo(level);
  sound(move, out);
  tail_.addTo(out);
  return true;
}

bool Pickup::play(double place, const Pace& pace, const Stereo& out) {
  if (!pace.needsStretching()) return follow(place, {pace.rate, pace.rate}, 1, out);
  if (!tape_.has(place - margin(pace.pitch), place + lead(pace))) {
    rest(out);
    return false;
  }
  if (path_ == Path::silent || path_ == Path::direct) {
    enter(Path::covering, place, 1);
    stretcher_.begin(place, pace);
  }
  pace_ = pace;
  const double speed = path_ == Path::covering ? pace.pitch : pace.rate;
  sound({speed, speed}, out);
  tail_.addTo(out);

  const double endPlace = place + out.frames * pace.rate * step();
  if (path_ == Path::covering && stretcher_.catchUp(endPlace, pace, out.frames)) {
    enter(Path::stretched, endPlace, 1);
    speed_ = pace.rate;
  }
  return true;
}

void Pickup::rest(const Stereo& out) {
  lift();
  out.clear();
  tail_.addTo(out);
}

void Pickup::lift() {
  if (path_ == Path::silent) return;
  tail_.capture([&](const Stereo& chunk) { sound({speed_, speed_}, chunk); });
  path_ = Path::silent;
}

void Pickup::silence() {
  path_ = Path::silent;
  tail_.clear();
}

void Pickup::shift(double frames) {
  head_ += frames;
  stretcher_.shift(frames);
}

bool Pickup::canFollow(double place, double speed) const {
  const double frames = margin(speed);
  return tape_.has(place - frames, place + frames);
}

double Pickup::lead(const Pace& pace) const {
  // The stretcher may draw up to twice its usual input while a fade-out is made.
  return pace.needsStretching()
             ? stretcher_.lead(pace) + margin(2 * std::max(pace.rate, pace.pitch))
             : margin(pace.rate);
}

void Pickup::enter(Path path, double place, double level) {
  lift();
  // From silence, the very start of a track is played as it was recorded.
  framesSinceEntry_ = place == 0 && tail_.isEmpty() ? tail_.fadeFrames() : 0;
  path_ = path;
  head_ = place;
  level_.jumpTo(level);
}

void Pickup::sound(const Move& move, const Stereo& out) {
  const double endPlace = head_ + out.frames * step() * (move.speedFrom + move.speedTo) / 2;
  if (path_ == Path::stretched) {
    stretcher_.render(endPlace, pace_, out);
  } else if (level_.restsAt(0)) {
    out.clear();
  } else {
    resampler_.read(tape_, head_, move.speedFrom * step(), move.speedTo * step(), out);
  }
  head_ = endPlace;
  speed_ = move.speedTo;

  if (level_.restsAt(1) && framesSinceEntry_ >= tail_.fadeFrames()) return;
  for (int frame = 0; frame < out.frames; ++frame) {
    out.scale(frame, level_.next() * tail_.fadeInGain(framesSinceEntry_ + frame));
  }
  framesSinceEntry_ = std::min(framesSinceEntry_ + out.frames, tail_.fadeFrames());
}

// Enough tape for this chunk, and for a fade-out after it should the next page be late.
double Pickup::margin(double speed) const {
  const double travel = std::abs(speed) * step();
  return resampler_.reach(travel) + travel * (2 * kChunkFrames + tail_.fadeFrames());
}

}  // namespace deck
