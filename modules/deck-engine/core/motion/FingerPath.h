#pragma once

#include <array>

namespace deck {

// The finger's recent travel as a smooth curve through its touch events. Times are milliseconds
// since touch-down on the touch clock; offsets are milliseconds of audio.
class FingerPath {
 public:
  struct Touch {
    double timeMs;
    double offsetMs;
  };

  struct Point {
    double offsetMs;
    double speed;
    double acceleration;
  };

  void begin();
  // Returns whether the event came in the screen's steady beat, and not after a rest or a crawl.
  bool add(double timeMs, double offsetMs);

  const Touch& newest() const { return touch(0); }
  bool hasMoved() const { return moved_; }
  // The time between events. It is remembered from one gesture to the next.
  double intervalMs() const { return intervalMs_; }

  // Past the newest event the curve runs straight on.
  Point at(double timeMs) const;
  // The mean speed over the last moments before a lift at this time; 0 if it had come to rest.
  double speedAtLift(double timeMs) const;

 private:
  // Enough for a mouse that reports a thousand times a second.
  static constexpr int kRemembered = 256;

  const Touch& touch(int age) const { return touches_[(next_ - 1 - age) & (kRemembered - 1)]; }
  Touch& touch(int age) { return touches_[(next_ - 1 - age) & (kRemembered - 1)]; }
  void push(const Touch& touch);
  void restUntil(double timeMs, double offsetMs);
  double steadied(double timeMs);

  std::array<Touch, kRemembered> touches_{};
  unsigned next_ = 0;
  int count_ = 0;
  bool moved_ = false;
  int intervalsSeen_ = 0;
  double intervalMs_ = 1000.0 / 60;
  double lastStampMs_ = 0;
};

}  // namespace deck
