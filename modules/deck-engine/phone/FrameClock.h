#pragma once

#include <atomic>
#include <cstdint>

namespace deck {

// Says when a rendered frame is heard. Devices ask for blocks in bursts and at uneven moments, so
// the time of any one block would make the playhead shake.
class FrameClock {
 public:
  explicit FrameClock(double sampleRate) : msPerFrame_(1000 / sampleRate) {}

  // Milliseconds on the steady clock.
  static double nowMs();

  // For the thread that runs the engine: these frames are about to be rendered.
  void advance(int frames);
  // For the same thread, when it runs the engine without rendering.
  void stand();

  double heardAtMs(double frame) const;

 private:
  double originIfNowMs() const;

  const double msPerFrame_;
  int64_t renderedFrames_ = 0;
  // When frame 0 would have been rendered, had the device never stopped.
  std::atomic<double> originMs_{0};
  static_assert(std::atomic<double>::is_always_lock_free);
};

}  // namespace deck
