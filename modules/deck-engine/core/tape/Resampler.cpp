#include "Resampler.h"

#include <algorithm>
#include <array>
#include <cmath>

#include "../dsp/Lanes.h"

namespace deck {
namespace {

void convolveFrame(const SincKernels::Kernel& kernel, double fraction, const Stereo& in,
                   const Stereo& out) {
  const int phase = std::min(static_cast<int>(fraction * kernel.phases), kernel.phases - 1);
  const auto blend = static_cast<float>(fraction * kernel.phases - phase);
  const float* row = kernel.rows.data() + phase * kernel.taps;
  Lanes left{};
  Lanes right{};
  for (int tap = 0; tap < kernel.taps; tap += kLaneCount) {
    const Lanes below = loadLanes(row + tap);
    const Lanes weights = below + blend * (loadLanes(row + kernel.taps + tap) - below);
    left += weights * loadLanes(in.left + tap);
    right += weights * loadLanes(in.right + tap);
  }
  *out.left = sumOfLanes(left);
  *out.right = sumOfLanes(right);
}

}  // namespace

void Resampler::read(const Tape& tape, double place, double stepFrom, double stepTo,
                     const Stereo& out) {
  const double whole = std::floor(place);
  if (stepFrom == 1 && stepTo == 1 && place == whole) {
    return tape.read(static_cast<int64_t>(whole), out);
  }
  const double fastest = std::max(std::abs(stepFrom), std::abs(stepTo));
  if (fastest > kFastestStep) return out.clear();

  std::array<double, kChunkFrames> offsets{};
  const double change = (stepTo - stepFrom) / out.frames;
  for (int frame = 0; frame < out.frames; ++frame) {
    offsets[frame] = place - whole + frame * (stepFrom + change * frame / 2);
  }
  const auto [lowest, highest] = std::minmax_element(offsets.begin(), offsets.begin() + out.frames);
  const auto first = static_cast<int>(std::floor(*lowest));
  const SincKernels::Kernel& kernel = kernels_.forStep(fastest);
  const Stereo window = window_.first(static_cast<int>(std::floor(*highest)) - first + kernel.taps);
  tape.read(static_cast<int64_t>(whole) + first - (kernel.taps / 2 - 1), window);

  for (int frame = 0; frame < out.frames; ++frame) {
    const double before = std::floor(offsets[frame]);
    const Stereo taps = window.part(static_cast<int>(before) - first, kernel.taps);
    convolveFrame(kernel, offsets[frame] - before, taps, out.part(frame, 1));
  }
}

}  // namespace deck
