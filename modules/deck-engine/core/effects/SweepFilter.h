#pragma once

#include <array>

#include "../dsp/Smoother.h"
#include "../dsp/StateVariableFilter.h"
#include "../dsp/Stereo.h"

namespace deck {

// The bipolar filter: low-pass from −1, out of the path at 0, high-pass up to 1.
class SweepFilter {
 public:
  explicit SweepFilter(double sampleRate);

  void setPosition(double position);
  // Forgets the past, and takes the position that was set without a glide.
  void reset();
  void process(const Stereo& audio);

 private:
  // Each direction has its own filter, so a jump across the centre is two smooth sweeps.
  struct Side {
    double openHz;
    double closedHz;
    float StateVariableFilter::Outputs::* output;
    Smoother depth;
    Smoother engaged;
    std::array<std::array<StateVariableFilter, 2>, 2> stages{};
  };

  void process(Side& side, const Stereo& audio) const;

  double sampleRate_;
  std::array<Side, 2> sides_;
};

}  // namespace deck
