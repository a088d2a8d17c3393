#include "SweepFilter.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

constexpr double kSweepGlideMs = 15;
// Two stages, 24 dB an octave, with the slight ring at the cutoff that a DJ filter has.
constexpr float kSweepDamping = 1.1f;

}  // namespace

SweepFilter::SweepFilter(double sampleRate)
    : sampleRate_(sampleRate),
      sides_{{{20000,
               90,
               &StateVariableFilter::Outputs::low,
               {sampleRate, kSweepGlideMs, 0},
               {sampleRate, kSweepGlideMs, 0}},
              {20,
               8000,
               &StateVariableFilter::Outputs::high,
               {sampleRate, kSweepGlideMs, 0},
               {sampleRate, kSweepGlideMs, 0}}}} {}

void SweepFilter::setPosition(double position) {
  for (Side& side : sides_) {
    position = -position;
    if (side.engaged.restsAt(0)) side.stages = {};
    side.depth.glideTo(std::clamp(position, 0.0, 1.0));
    side.engaged.glideTo(position > 0 ? 1 : 0);
  }
}

void SweepFilter::reset() {
  for (Side& side : sides_) {
    side.stages = {};
    side.depth.land();
    side.engaged.land();
  }
}

void SweepFilter::process(const Stereo& audio) {
  for (Side& side : sides_) {
    if (!side.engaged.restsAt(0)) process(side, audio);
  }
}

void SweepFilter::process(Side& side, const Stereo& audio) const {
  const auto tuningAt = [&](float depth) {
    const double hz = side.openHz * std::pow(side.closedHz / side.openHz, depth);
    return StateVariableFilter::Tuning(hz, sampleRate_, kSweepDamping);
  };
  float depth = side.depth.next();
  StateVariableFilter::Tuning tuning = tuningAt(depth);
  for (int frame = 0; frame < audio.frames; ++frame) {
    const float next = frame == 0 ? depth : side.depth.next();
    if (next != depth) tuning = tuningAt(depth = next);
    const float engaged = side.engaged.next();
    for (int channel = 0; channel < 2; ++channel) {
      float& sample = audio[channel][frame];
      float filtered = sample;
      for (auto& stage : side.stages[channel])
        filtered = stage.process(filtered, tuning).*side.output;
      sample += engaged * (filtered - sample);
    }
  }
}

}  // namespace deck
