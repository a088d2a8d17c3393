#include "SincKernels.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Curves.h"

namespace deck {
namespace {

constexpr double kSincCutoff = 0.48;
constexpr double kKaiserBeta = 10;
// Each rung lowers the cutoff by 6%, which keeps the change from one to the next above hearing.
constexpr int kRungsPerOctave = 12;
// Blending linearly between this many phases adds less than −100 dB of error.
constexpr int kBasePhases = 320;
constexpr int kShapePointsPerTap = 2048;

double besselI0(double x) {
  double sum = 1;
  double term = 1;
  for (int k = 1; term > 1e-12 * sum; ++k) {
    term *= (x * x) / (4.0 * k * k);
    sum += term;
  }
  return sum;
}

// One side of the narrowest kernel, finely sampled, from which every width is drawn.
std::vector<double> kernelShape() {
  const int points = kShapePointsPerTap * SincKernels::kBaseTaps / 2;
  const double windowPeak = besselI0(kKaiserBeta);
  std::vector<double> shape(points, 2 * kSincCutoff);
  for (int point = 1; point < points; ++point) {
    const double angle = kHalfTurn * point / kShapePointsPerTap;
    const double across = static_cast<double>(point) / points;
    const double window = besselI0(kKaiserBeta * std::sqrt(1 - across * across)) / windowPeak;
    shape[point] = window * std::sin(2 * kSincCutoff * angle) / angle;
  }
  return shape;
}

SincKernels::Kernel kernelOfWidth(const std::vector<double>& shape, double width) {
  const int taps = 8 * static_cast<int>(std::ceil(SincKernels::kBaseTaps * width / 8));
  const int phases = static_cast<int>(std::ceil(kBasePhases / width));
  SincKernels::Kernel kernel{taps, phases, std::vector<float>((phases + 1) * taps)};
  for (int phase = 0; phase <= phases; ++phase) {
    const double centre = taps / 2 - 1 + static_cast<double>(phase) / phases;
    for (int tap = 0; tap < taps; ++tap) {
      const double at = std::abs(tap - centre) / width * kShapePointsPerTap;
      const auto point = static_cast<size_t>(at);
      if (point + 1 >= shape.size()) continue;
      const double value = shape[point] + (at - point) * (shape[point + 1] - shape[point]);
      kernel.rows[phase * taps + tap] = static_cast<float>(value / width);
    }
  }
  return kernel;
}

int rungOf(double step) {
  return static_cast<int>(std::ceil(kRungsPerOctave * std::log2(step) - 1e-9));
}

}  // namespace

SincKernels::SincKernels() {
  const std::vector<double> shape = kernelShape();
  for (int rung = 0; rung <= rungOf(kWidestStep); ++rung) {
    kernels_.push_back(
        kernelOfWidth(shape, std::exp2(static_cast<double>(rung) / kRungsPerOctave)));
  }
}

const SincKernels::Kernel& SincKernels::forStep(double step) const {
  return kernels_[rungOf(std::clamp<double>(step, 1, kWidestStep))];
}

}  // namespace deck
