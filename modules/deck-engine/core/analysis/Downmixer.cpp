#include "Downmixer.h"

namespace deck {
namespace {

constexpr double kAntiAliasHz = 5000;

}  // namespace

Downmixer::Downmixer(double sampleRate)
    : antiAlias_{{{kAntiAliasHz, sampleRate}, {kAntiAliasHz, sampleRate}}},
      framesPerOutput_(sampleRate / kRate) {}

void Downmixer::feed(const float* left, const float* right, int frames, std::vector<float>& mono) {
  for (int index = 0; index < frames; ++index) {
    float sample = (left[index] + right[index]) / 2;
    for (BandSplitter& filter : antiAlias_) sample = filter.split(sample).below;
    for (; position_ < 1; position_ += framesPerOutput_) {
      mono.push_back(previous_ + (sample - previous_) * static_cast<float>(position_));
    }
    position_ -= 1;
    previous_ = sample;
  }
}

}  // namespace deck
