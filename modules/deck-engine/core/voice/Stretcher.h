#pragma once

#include <memory>

#include "../dsp/Stereo.h"
#include "../tape/Resampler.h"
#include "../tape/Tape.h"

namespace deck {

struct Pace {
  double rate = 1;
  // A ratio of frequencies.
  double pitch = 1;

  // When the two agree, turning the record faster or slower is all it takes.
  bool needsStretching() const { return rate != pitch; }
};

// Signalsmith Stretch, fed from a tape far enough ahead that what comes out is what lies at the
// place asked for. Places are tape frames. The resampler sets the pitch on the way in, and the
// library only restores the length: its own transposition puts bass notes up to 17 cents out.
class Stretcher {
 public:
  Stretcher(double sampleRate, const Tape& tape, Resampler& resampler);
  ~Stretcher();

  // Starts afresh. Filling its pipeline costs too much for one block, so `catchUp` spreads it out.
  void begin(double place, const Pace& pace);
  // Call once a chunk, with the place at the chunk's end, until it returns true.
  bool catchUp(double place, const Pace& pace, int frames);
  void render(double endPlace, const Pace& pace, const Stereo& out);

  // How far ahead of a place it reads.
  double lead(const Pace& pace) const;
  void shift(double frames) { fed_ += frames; }

 private:
  struct Library;

  double step() const { return tape_.source().sampleRate / sampleRate_; }
  double inputStep(const Pace& pace) const { return step() * pace.pitch; }
  Stereo take(int frames, const Pace& pace);

  double sampleRate_;
  const Tape& tape_;
  Resampler& resampler_;
  std::unique_ptr<Library> library_;
  double fed_ = 0;
  int framesBehind_ = 0;
};

}  // namespace deck
