#include "Chromagram.h"

#include <array>
#include <cmath>

#include "Downmixer.h"

namespace deck {
namespace {

// 320 ms, which resolves the semitones of a bass line.
constexpr int kChromaWindow = 4096;
constexpr float kChromaBinHz = static_cast<float>(Downmixer::kRate) / kChromaWindow;
// Five octaves from A1. Below are kick drums, and above are mostly overtones.
constexpr int kLowestPitchBin = static_cast<int>(53.5f / kChromaBinHz);
constexpr int kHighestPitchBin = static_cast<int>(1712 / kChromaBinHz);
constexpr float kLowestCHz = 16.3516f;
constexpr float kFaintestPartial = 1e-6f;

}  // namespace

Chromagram::Chromagram() : spectrogram_(kChromaWindow, Downmixer::kRate / kFramesPerSecond) {}

void Chromagram::feed(const std::vector<float>& mono, std::vector<float>& chroma) {
  spectrogram_.feed(mono);
  while (spectrogram_.advance()) {
    const std::vector<float>& magnitudes = spectrogram_.magnitudes();
    std::array<float, kValuesPerFrame> frame{};
    for (int bin = kLowestPitchBin; bin <= kHighestPitchBin; ++bin) {
      const float below = magnitudes[bin - 1];
      const float peak = magnitudes[bin];
      const float above = magnitudes[bin + 1];
      if (peak <= below || peak < above || peak < kFaintestPartial) continue;
      // Exact for a steady tone under a Hann window.
      const float offset = 2 * (above - below) / (below + 2 * peak + above);
      const float octaves = std::log2((bin + offset) * kChromaBinHz / kLowestCHz);
      // The root keeps a loud bass and kick from drowning the chords.
      frame[std::lround(octaves * kValuesPerFrame) % kValuesPerFrame] += std::sqrt(peak);
    }
    chroma.insert(chroma.end(), frame.begin(), frame.end());
  }
}

}  // namespace deck
