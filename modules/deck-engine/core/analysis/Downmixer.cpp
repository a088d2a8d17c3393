#include "Downmixer.h"

namespace deck {
namespace {

constexpr double kAntiAliasHz = 5000;

}  // namespace

Downmixer::Downmixer(double sampleRate)
    : antiAlias_{{{kAntiAliasHz, sampleRate}, {kAntiAliasHz, sampleRate}}},
      framesPerOutput_(sampleRate / kRate) {}

void Downmixer::feed(const float* left, const float* right, int frames, std::vector<float>& mono) {
  filtered_.front() = filtered_.back();
  filtered_.resize(frames + 1);
  auto [first, second] = antiAlias_;
  for (int index = 0; index < frames; ++index) {
    filtered_[index + 1] = second.split(first.split((left[index] + right[index]) / 2).below).below;
  }
  antiAlias_ = {first, second};

  double position = position_;
  for (; position < frames; position += framesPerOutput_) {
    const int index = static_cast<int>(position);
    const float share = static_cast<float>(position - index);
    mono.push_back(filtered_[index] + (filtered_[index + 1] - filtered_[index]) * share);
  }
  position_ = position - frames;
}

}  // namespace deck
