#include "EngineDriver.h"

#include <algorithm>
#include <array>
#include <limits>

namespace deck {
namespace {

// iOS suspends a background app whose sound stops, so the device outlasts a slow change of track.
constexpr int kIdleAfterFrames = 5 * EngineDriver::kSampleRate;
// A working device asks for blocks far more often than this.
constexpr int64_t kStallMicroseconds = 2'000'000;
constexpr int64_t kRunOutStepMicroseconds = 10'000;
constexpr int kRunOutBlockFrames = 128;

Activity activityAfter(int quietFrames) {
  if (quietFrames == 0) return Activity::kSounding;
  return quietFrames < kIdleAfterFrames ? Activity::kQuiet : Activity::kIdle;
}

}  // namespace

EngineDriver::EngineDriver(SourceTable& sources, const JsListener& listener)
    : sources_(sources),
      listener_(listener),
      quietFrames_(kIdleAfterFrames),
      thread_([this] { run(); }) {}

EngineDriver::~EngineDriver() {
  stopping_ = true;
  wakeups_.signal();
  thread_.join();
}

void EngineDriver::send(const Command& command) {
  {
    const std::scoped_lock lock(sendMutex_);
    if (!backlog_.empty() || !engine_.send(command)) backlog_.push_back(command);
  }
  // With a device, each block wakes the thread, and only blocks do: that is how a stall shows.
  if (output_ != Output::kDevice) wakeups_.signal();
}

void EngineDriver::render(float* left, float* right, int frames) {
  renderBlock(left, right, frames);
  wakeups_.signal();
}

void EngineDriver::attachDevice() {
  const std::scoped_lock lock(outputMutex_);
  output_ = Output::kDevice;
  wakeups_.signal();
}

void EngineDriver::detachDevice(bool runOut) {
  const std::scoped_lock lock(outputMutex_);
  output_ = runOut ? Output::kRunningOut : Output::kNone;
  runOutUntilMs_ = FrameClock::nowMs();
  wakeups_.signal();
}

void EngineDriver::run() {
  while (!stopping_) {
    flushBacklog();
    standIn();
    passReports();
    if (!servePage()) sleep();
  }
}

void EngineDriver::sleep() {
  constexpr auto kAll = std::numeric_limits<moodycamel::LightweightSemaphore::ssize_t>::max();
  switch (output_) {
    case Output::kDevice:
      if (wakeups_.waitMany(kAll, kStallMicroseconds) == 0) listener_.deviceStalled();
      break;
    case Output::kRunningOut:
      wakeups_.waitMany(kAll, kRunOutStepMicroseconds);
      break;
    case Output::kNone:
      wakeups_.waitMany(kAll);
      break;
  }
}

void EngineDriver::flushBacklog() {
  const std::scoped_lock lock(sendMutex_);
  while (!backlog_.empty() && engine_.send(backlog_.front())) backlog_.pop_front();
  // The ring is full again. With no device, nothing else would bring the thread back for the rest.
  if (!backlog_.empty() && output_ != Output::kDevice) wakeups_.signal();
}

void EngineDriver::standIn() {
  const std::scoped_lock lock(outputMutex_);
  if (output_ == Output::kDevice) return;
  engine_.update();
  while (output_ == Output::kRunningOut && engine_.isSounding() &&
         runOutUntilMs_ < FrameClock::nowMs()) {
    std::array<float, kRunOutBlockFrames> left, right;
    renderBlock(left.data(), right.data(), kRunOutBlockFrames);
    runOutUntilMs_ += 1000.0 * kRunOutBlockFrames / kSampleRate;
  }
  clock_.stand();
  quietFrames_ = engine_.isSounding() ? 0 : kIdleAfterFrames;
  if (!engine_.isSounding()) output_ = Output::kNone;
}

void EngineDriver::renderBlock(float* left, float* right, int frames) {
  clock_.advance(frames);
  engine_.render(left, right, frames);
  quietFrames_ = engine_.isSounding() ? 0 : std::min(quietFrames_ + frames, kIdleAfterFrames);
}

void EngineDriver::passReports() {
  const Activity activity = activityAfter(quietFrames_);
  Report report;
  while (engine_.takeReport(report)) listener_.report(report, clock_.heardAtMs(report[1]));
  if (activity != activity_) listener_.activityChanged(activity);
  activity_ = activity;
}

bool EngineDriver::servePage() {
  PageRequest request;
  if (!engine_.takePageRequest(request)) return false;
  sources_.fill(request);
  engine_.finishPage(request);
  return true;
}

}  // namespace deck
