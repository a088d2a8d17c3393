#pragma once

#include <vector>

namespace deck {

// Magnitude spectra of a stream through a Hann window. Spectrum `n` is centred on sample `n * hop`.
class Spectrogram {
 public:
  // `size` is a power of two from 8, and `hop` is no greater.
  Spectrogram(int size, int hop);

  void feed(const std::vector<float>& samples);
  // Moves to the next spectrum, or returns false until more samples come.
  bool advance();
  // `size / 2` bins, in which a full-scale sine reads 1.
  const std::vector<float>& magnitudes() const { return magnitudes_; }

 private:
  void transformFours();
  void transform();
  void measure();

  int hop_;
  int bins_;
  std::vector<float> pending_;
  int start_ = 0;
  std::vector<float> window_;
  std::vector<int> bitReversed_;
  // The turns for a butterfly of width `w` start at index `w`.
  std::vector<float> cosines_, sines_;
  std::vector<float> real_, imaginary_;
  std::vector<float> magnitudes_;
};

}  // namespace deck
