#pragma once

#include "FingerPath.h"
#include "Move.h"
#include "TouchDelay.h"

namespace deck {

// Ties the record to the finger's position. It plays the finger's path a short, steady time late,
// through a stiff spring that keeps the speed unbroken when a new event bends the path.
class Follower {
 public:
  void begin(double stampMs);
  void move(double offsetMs, double stampMs);
  double speedAtLift(double stampMs) const { return path_.speedAtLift(stampMs - originMs_); }

  // Whether some of what the finger has done is still to be heard.
  bool isBehind() const { return path_.hasMoved() && playedMs_ < path_.newest().timeMs; }
  // The record has been moved by something else, and the finger takes it from where it now is.
  void catchUp() { travelMs_ = path_.newest().offsetMs; }

  Move advance(double elapsedMs, double speed);

 private:
  Move settle(double elapsedMs, double speed);

  FingerPath path_;
  TouchDelay delay_;
  // Touch-down on the touch clock; the other times count from touch-down.
  double originMs_ = 0;
  double nowMs_ = 0;
  double lastArrivalMs_ = 0;
  double playedMs_ = 0;
  double travelMs_ = 0;
};

}  // namespace deck
