#include "Equalizer.h"

#include <algorithm>

#include "../dsp/Curves.h"

namespace deck {
namespace {

constexpr double kLowerCrossoverHz = 250;
constexpr double kUpperCrossoverHz = 2500;
constexpr double kKillDb = -24;
constexpr double kMostBoostDb = 6;
constexpr double kEqGlideMs = 4;

// The two halves of a fourth-order Butterworth filter.
std::array<StateVariableFilter::Tuning, 2> crossoverTunings(double hz, double sampleRate) {
  return {{{hz, sampleRate, 1.84775907f}, {hz, sampleRate, 0.76536686f}}};
}

}  // namespace

float Equalizer::Crossover::low(float input, const Tunings& tunings) {
  for (int stage = 0; stage < 4; ++stage)
    input = stages_[stage].process(input, tunings[stage % 2]).low;
  return input;
}

float Equalizer::Crossover::whole(float input, const Tunings& tunings) {
  return stages_[5].process(stages_[4].process(input, tunings[0]).allPass, tunings[1]).allPass;
}

Equalizer::Equalizer(double sampleRate)
    : lowerTunings_(crossoverTunings(kLowerCrossoverHz, sampleRate)),
      upperTunings_(crossoverTunings(kUpperCrossoverHz, sampleRate)),
      gains_{
          {{sampleRate, kEqGlideMs, 1}, {sampleRate, kEqGlideMs, 1}, {sampleRate, kEqGlideMs, 1}}},
      engaged_(sampleRate, kEqGlideMs, 0) {}

void Equalizer::setGains(const GainsDb& gainsDb) {
  std::transform(gainsDb.begin(), gainsDb.end(), wanted_.begin(), [](double db) {
    return db <= kKillDb ? 0 : gainOfDb(std::min(db, kMostBoostDb));
  });
  retarget();
}

void Equalizer::setLowShare(double share) {
  lowShare_ = share;
  retarget();
}

void Equalizer::reset() {
  setLowShare(1);
  channels_ = {};
  for (Smoother& gain : gains_) gain.land();
  engaged_.land();
}

void Equalizer::retarget() {
  if (engaged_.restsAt(0)) channels_ = {};
  const std::array<double, 3> gains{wanted_[0] * lowShare_, wanted_[1], wanted_[2]};
  for (size_t band = 0; band < gains.size(); ++band) gains_[band].glideTo(gains[band]);
  engaged_.glideTo(gains == std::array<double, 3>{1, 1, 1} ? 0 : 1);
}

void Equalizer::process(const Stereo& audio) {
  if (engaged_.restsAt(0)) return;
  for (int frame = 0; frame < audio.frames; ++frame) {
    const float lowGain = gains_[0].next();
    const float midGain = gains_[1].next();
    const float highGain = gains_[2].next();
    const float engaged = engaged_.next();
    for (int side = 0; side < 2; ++side) {
      Channel& channel = channels_[side];
      float& sample = audio[side][frame];
      const float low = channel.lower.low(sample, lowerTunings_);
      const float rest = channel.lower.whole(sample, lowerTunings_) - low;
      // The high band is the whole less the mid, which saves filtering it.
      const float shaped = channel.upper.whole(lowGain * low + highGain * rest, upperTunings_) +
                           channel.upper.low((midGain - highGain) * rest, upperTunings_);
      sample += engaged * (shaped - sample);
    }
  }
}

}  // namespace deck
