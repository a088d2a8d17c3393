#include "Spectrogram.h"

#include <cmath>
#include <numbers>

#include "../dsp/Lanes.h"

namespace deck {

Spectrogram::Spectrogram(int size, int hop)
    : hop_(hop),
      bins_(size / 2),
      pending_(size / 2),
      window_(size),
      bitReversed_(bins_),
      cosines_(size),
      sines_(size),
      real_(bins_),
      imaginary_(bins_),
      magnitudes_(bins_) {
  using std::numbers::pi;
  for (int index = 0; index < size; ++index) {
    window_[index] = static_cast<float>((1 - std::cos(2 * pi * index / size)) * 2 / size);
  }
  for (int index = 1; index < bins_; ++index) {
    bitReversed_[index] = bitReversed_[index / 2] / 2 + (index % 2) * (bins_ / 2);
  }
  for (int width = 1; width <= bins_; width *= 2) {
    for (int index = 0; index < width; ++index) {
      cosines_[width + index] = static_cast<float>(std::cos(pi * index / width));
      sines_[width + index] = static_cast<float>(-std::sin(pi * index / width));
    }
  }
}

void Spectrogram::feed(const std::vector<float>& samples) {
  pending_.erase(pending_.begin(), pending_.begin() + start_);
  start_ = 0;
  pending_.insert(pending_.end(), samples.begin(), samples.end());
}

bool Spectrogram::advance() {
  if (start_ + window_.size() > pending_.size()) return false;
  // Even and odd samples ride as one complex signal of half the length.
  for (int index = 0; index < bins_; ++index) {
    real_[bitReversed_[index]] = pending_[start_ + 2 * index] * window_[2 * index];
    imaginary_[bitReversed_[index]] = pending_[start_ + 2 * index + 1] * window_[2 * index + 1];
  }
  transformFours();
  transform();
  measure();
  start_ += hop_;
  return true;
}

// The first two rounds of the FFT, which are too narrow for lanes and need no multiplying.
void Spectrogram::transformFours() {
  for (int group = 0; group < bins_; group += kLaneCount) {
    float* real = &real_[group];
    float* imaginary = &imaginary_[group];
    const Lanes x = {real[0] + real[1], real[0] - real[1], real[2] + real[3], real[2] - real[3]};
    const Lanes y = {imaginary[0] + imaginary[1], imaginary[0] - imaginary[1],
                     imaginary[2] + imaginary[3], imaginary[2] - imaginary[3]};
    storeLanes(real, Lanes{x[0] + x[2], x[1] + y[3], x[0] - x[2], x[1] - y[3]});
    storeLanes(imaginary, Lanes{y[0] + y[2], y[1] - x[3], y[0] - y[2], y[1] + x[3]});
  }
}

// The other rounds of a radix-2 FFT, in place.
void Spectrogram::transform() {
  float* const real = real_.data();
  float* const imaginary = imaginary_.data();
  const float* const cosines = cosines_.data();
  const float* const sines = sines_.data();
  for (int width = kLaneCount, bins = bins_; width < bins; width *= 2) {
    for (int group = 0; group < bins; group += 2 * width) {
      for (int index = 0; index < width; index += kLaneCount) {
        const int near = group + index;
        const int far = near + width;
        const Lanes cosine = loadLanes(cosines + width + index);
        const Lanes sine = loadLanes(sines + width + index);
        const Lanes farX = loadLanes(real + far) * cosine - loadLanes(imaginary + far) * sine;
        const Lanes farY = loadLanes(real + far) * sine + loadLanes(imaginary + far) * cosine;
        const Lanes nearX = loadLanes(real + near);
        const Lanes nearY = loadLanes(imaginary + near);
        storeLanes(real + far, nearX - farX);
        storeLanes(imaginary + far, nearY - farY);
        storeLanes(real + near, nearX + farX);
        storeLanes(imaginary + near, nearY + farY);
      }
    }
  }
}

// Separates the spectra of the even and odd samples, and joins them into that of the whole.
void Spectrogram::measure() {
  for (int bin = 1; bin < bins_; ++bin) {
    const int mirror = bins_ - bin;
    const float evenReal = real_[bin] + real_[mirror];
    const float evenImaginary = imaginary_[bin] - imaginary_[mirror];
    const float oddReal = imaginary_[bin] + imaginary_[mirror];
    const float oddImaginary = real_[mirror] - real_[bin];
    const float cosine = cosines_[bins_ + bin];
    const float sine = sines_[bins_ + bin];
    const float real = evenReal + oddReal * cosine - oddImaginary * sine;
    const float imaginary = evenImaginary + oddReal * sine + oddImaginary * cosine;
    magnitudes_[bin] = std::sqrt(real * real + imaginary * imaginary) / 2;
  }
}

}  // namespace deck
