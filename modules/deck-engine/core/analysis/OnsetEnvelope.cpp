#include "OnsetEnvelope.h"

#include <algorithm>
#include <cmath>

#include "Downmixer.h"

namespace deck {
namespace {

// 40 ms: long enough to tell notes apart, and short enough to place a drum.
constexpr int kOnsetWindow = 512;
// Octaves below 100 Hz are only a bin or two wide, and are weighted as one.
constexpr float kLowestOctaveBins = 100.0f * kOnsetWindow / Downmixer::kRate;

}  // namespace

OnsetEnvelope::OnsetEnvelope()
    : spectrogram_(kOnsetWindow, Downmixer::kRate / kFramesPerSecond),
      previous_(kOnsetWindow / 2) {}

void OnsetEnvelope::feed(const std::vector<float>& mono, std::vector<float>& flux) {
  spectrogram_.feed(mono);
  while (spectrogram_.advance()) {
    float byBin = 0;
    float byOctave = 0;
    float total = 0;
    for (size_t bin = 1; bin < previous_.size(); ++bin) {
      // A root evens out loud and soft partials as a logarithm would, but alike at any volume.
      const float loudness = std::sqrt(spectrogram_.magnitudes()[bin]);
      const float rise = std::max(0.0f, loudness - previous_[bin]);
      byBin += rise;
      byOctave += rise / (static_cast<float>(bin) + kLowestOctaveBins);
      total += loudness;
      previous_[bin] = loudness;
    }
    flux.insert(flux.end(), {byBin, byOctave, total});
  }
}

}  // namespace deck
