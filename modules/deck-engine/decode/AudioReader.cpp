#include "AudioReader.h"

#include <algorithm>

namespace deck {

void AudioReader::read(int64_t firstFrame, int count, float* left, float* right) {
  std::fill_n(left, count, 0.0f);
  std::fill_n(right, count, 0.0f);
  if (firstFrame < 0 || firstFrame >= frames()) return;
  const int present = static_cast<int>(std::min<int64_t>(count, frames() - firstFrame));
  decode(firstFrame, present, left, right);

  // A damaged float file can hold anything, and one NaN would stay in the deck's filters for good.
  constexpr float kLoudestSample = 16.0f;
  const auto isNonsense = [](float sample) {
    return !(sample >= -kLoudestSample && sample <= kLoudestSample);
  };
  std::replace_if(left, left + present, isNonsense, 0.0f);
  std::replace_if(right, right + present, isNonsense, 0.0f);
}

}  // namespace deck
