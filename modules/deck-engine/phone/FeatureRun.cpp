#include "FeatureRun.h"

#include <algorithm>
#include <utility>

#include "../core/Messages.h"

namespace deck {
namespace {

// About 6 s of audio. An import waits for the step in progress, so it is kept short.
constexpr int kFeaturePagesPerStep = 16;

}  // namespace

FeatureRun::FeatureRun(std::shared_ptr<AudioFile> file)
    : file_(std::move(file)), pass_(file_->reader().sampleRate()) {}

std::optional<std::vector<uint8_t>> FeatureRun::next() {
  AudioReader& reader = file_->reader();
  if (nextFrame_ >= reader.frames()) return std::nullopt;

  std::vector<float> left(kPageFrames), right(kPageFrames);
  for (int page = 0; page < kFeaturePagesPerStep && nextFrame_ < reader.frames(); ++page) {
    const int count =
        static_cast<int>(std::min<int64_t>(kPageFrames, reader.frames() - nextFrame_));
    reader.read(nextFrame_, count, left.data(), right.data());
    pass_.feed(left.data(), right.data(), count);
    nextFrame_ += count;
  }
  if (nextFrame_ >= reader.frames()) pass_.finish();
  return pass_.take();
}

}  // namespace deck
