#pragma once

#include <array>

#include "../dsp/Smoother.h"
#include "../dsp/StateVariableFilter.h"
#include "../dsp/Stereo.h"

namespace deck {

// A three-band isolator. Eighth-order Linkwitz-Riley crossovers sum flat, and are steep enough
// that a killed band is really gone. While it is flat it is out of the path.
class Equalizer {
 public:
  // Low, mid and high. −24 dB or less is a kill.
  using GainsDb = std::array<double, 3>;

  explicit Equalizer(double sampleRate);

  void setGains(const GainsDb& gainsDb);
  // What a transition leaves of the low band, from 1 to 0, on top of its own gain.
  void setLowShare(double share);
  // Forgets the past, and takes the gains that were set without a glide.
  void reset();
  void process(const Stereo& audio);

 private:
  using Tunings = std::array<StateVariableFilter::Tuning, 2>;

  class Crossover {
   public:
    float low(float input, const Tunings& tunings);
    // The low side and the high side together.
    float whole(float input, const Tunings& tunings);

   private:
    std::array<StateVariableFilter, 6> stages_;
  };

  struct Channel {
    Crossover lower;
    Crossover upper;
  };

  void retarget();

  Tunings lowerTunings_;
  Tunings upperTunings_;
  std::array<Channel, 2> channels_;
  std::array<double, 3> wanted_{1, 1, 1};
  double lowShare_ = 1;
  std::array<Smoother, 3> gains_;
  Smoother engaged_;
};

}  // namespace deck
