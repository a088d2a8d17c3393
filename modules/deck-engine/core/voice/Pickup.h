#pragma once

#include "../dsp/Smoother.h"
#include "../dsp/Stereo.h"
#include "../dsp/Tail.h"
#include "../motion/Move.h"
#include "../tape/Resampler.h"
#include "../tape/Tape.h"
#include "Stretcher.h"

namespace deck {

// Turns travel along a tape into sound, straight through the resampler or through the stretcher,
// and hides every change of place or path under a short cross-fade. Each chunk, call one of
// `follow`, `play` and `rest`. The first two fade out, and return false, where pages are missing.
class Pickup {
 public:
  Pickup(double sampleRate, const Tape& tape, Resampler& resampler);

  // Pitch follows speed, as on a record.
  bool follow(double place, const Move& move, double level, const Stereo& out);
  bool play(double place, const Pace& pace, const Stereo& out);
  void rest(const Stereo& out);

  // Call before the place jumps or the tape changes under it.
  void lift();
  // Stops dead, with no fade.
  void silence();
  // The same sound has been given another place on the tape.
  void shift(double frames);

  bool canFollow(double place, double speed) const;
  // How far ahead of a place `play` reads.
  double lead(const Pace& pace) const;
  // Tape frames per output frame, at normal speed.
  double step() const { return tape_.source().sampleRate / sampleRate_; }

 private:
  // While `covering`, the resampler stands in at the right pitch until the stretcher has caught up.
  enum class Path { silent, direct, covering, stretched };

  void enter(Path path, double place, double level);
  void sound(const Move& move, const Stereo& out);
  double margin(double speed) const;

  double sampleRate_;
  const Tape& tape_;
  Resampler& resampler_;
  Stretcher stretcher_;
  Tail tail_;
  Smoother level_;
  Path path_ = Path::silent;
  Pace pace_;
  double head_ = 0;
  double speed_ = 0;
  int framesSinceEntry_ = 0;
};

}  // namespace deck
