#pragma once

#include "../dsp/Stereo.h"
#include "SincKernels.h"
#include "Tape.h"

namespace deck {

// Reads a tape at any speed, in either direction, without aliasing. It keeps no history, so one
// serves every voice, and a read may start anywhere.
class Resampler {
 public:
  // Fills one chunk from `place` on. The step, in tape frames per output frame, changes evenly
  // from `stepFrom` to `stepTo`. Whole frames at a step of 1 are copied untouched.
  void read(const Tape& tape, double place, double stepFrom, double stepTo, const Stereo& out);

  // How far to each side of a place a read at this step looks.
  double reach(double step) const { return kernels_.forStep(step).taps / 2 + 1; }

 private:
  // Bounds the cost of a chunk. Only a 384 kHz file at full speed on a slow device comes near.
  static constexpr int kFastestStep = 256;

  SincKernels kernels_;
  StereoBuffer<kFastestStep * kChunkFrames + SincKernels::kMostTaps + 2> window_;
};

}  // namespace deck
