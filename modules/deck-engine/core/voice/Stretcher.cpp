#include "Stretcher.h"

#include <audioapi/libs/signalsmith-stretch/signalsmith-stretch.h>

#include <algorithm>
#include <cmath>
#include <random>
#include <vector>

namespace deck {
namespace {

// Chunks worked per chunk played while catching up, which then takes about 15 ms.
constexpr int kCatchUpSpeed = 7;

}  // namespace

struct Stretcher::Library {
  // Seeded, so that a render is the same every time. C++ libraries differ in their default engine.
  signalsmith::stretch::SignalsmithStretch<float, std::minstd_rand> stretch{1};
  std::vector<float> left;
  std::vector<float> right;
};

Stretcher::Stretcher(double sampleRate, const Tape& tape, Resampler& resampler)
    : sampleRate_(sampleRate),
      tape_(tape),
      resampler_(resampler),
      library_(std::make_unique<Library>()) {
  constexpr bool kSpreadWorkEvenly = true;
  library_->stretch.presetDefault(2, static_cast<float>(sampleRate), kSpreadWorkEvenly);
  library_->left.resize(library_->stretch.seekLength());
  library_->right.resize(library_->stretch.seekLength());
}

Stretcher::~Stretcher() = default;

void Stretcher::begin(double place, const Pace& pace) {
  auto& stretch = library_->stretch;
  stretch.reset();
  fed_ = std::round(place + (stretch.inputLatency() - stretch.seekLength()) * inputStep(pace));
  stretch.seek(take(stretch.seekLength(), pace), stretch.seekLength(), pace.rate / pace.pitch);
  framesBehind_ = stretch.outputLatency();
}

bool Stretcher::catchUp(double place, const Pace& pace, int frames) {
  framesBehind_ += frames;
  StereoBuffer<kChunkFrames> unheard;
  for (int turn = 0; turn < kCatchUpSpeed && framesBehind_ > 0; ++turn) {
    const int count = std::min(framesBehind_, frames);
    framesBehind_ -= count;
    render(place - framesBehind_ * pace.rate * step(), pace, unheard.first(count));
  }
  return framesBehind_ == 0;
}

void Stretcher::render(double endPlace, const Pace& pace, const Stereo& out) {
  // A change of pace moves the lead; it is taken up over a few chunks and not in one gulp.
  const double usual = out.frames * pace.rate / pace.pitch;
  const double due =
      std::clamp((endPlace + lead(pace) - fed_) / inputStep(pace), usual / 2, usual * 2);
  const Stereo input = take(static_cast<int>(std::lround(due)), pace);
  library_->stretch.process(input, input.frames, out, out.frames);
}

double Stretcher::lead(const Pace& pace) const {
  const auto& stretch = library_->stretch;
  return (stretch.inputLatency() * pace.pitch + stretch.outputLatency() * pace.rate) * step();
}

Stereo Stretcher::take(int frames, const Pace& pace) {
  const Stereo input{library_->left.data(), library_->right.data(), frames};
  input.inChunks([&](const Stereo& chunk) {
    resampler_.read(tape_, fed_, inputStep(pace), inputStep(pace), chunk);
    fed_ += chunk.frames * inputStep(pace);
  });
  return input;
}

}  // namespace deck
