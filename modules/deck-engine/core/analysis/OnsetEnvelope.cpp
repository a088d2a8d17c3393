#include "OnsetEnvelope.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Lanes.h"
#include "Downmixer.h"

namespace deck {
namespace {

// 40 ms: long enough to tell notes apart, and short enough to place a drum.
constexpr int kOnsetWindow = 512;
constexpr int kOnsetBins = kOnsetWindow / 2;

}  // namespace

OnsetEnvelope::OnsetEnvelope()
    : spectrogram_(kOnsetWindow, Downmixer::kRate / kFramesPerSecond),
      loudness_(kOnsetBins),
      previous_(kOnsetBins) {}

void OnsetEnvelope::feed(const std::vector<float>& mono, std::vector<float>& flux) {
  spectrogram_.feed(mono);
  while (spectrogram_.advance()) {
    // A root evens out loud and soft partials as a logarithm would, but alike at any volume.
    const std::vector<float>& magnitudes = spectrogram_.magnitudes();
    std::transform(magnitudes.begin(), magnitudes.end(), loudness_.begin(),
                   [](float magnitude) { return std::sqrt(magnitude); });
    Lanes byLoudness{}, byAmplitude{}, total{};
    for (int bin = 0; bin < kOnsetBins; bin += kLaneCount) {
      const Lanes loudness = loadLanes(&loudness_[bin]);
      const Lanes before = loadLanes(&previous_[bin]);
      byLoudness += greaterLanes(Lanes{}, loudness - before);
      byAmplitude += greaterLanes(Lanes{}, loudness * loudness - before * before);
      total += loudness;
    }
    previous_.swap(loudness_);
    flux.insert(flux.end(), {sumOfLanes(byLoudness), sumOfLanes(byAmplitude), sumOfLanes(total)});
  }
}

}  // namespace deck
