#pragma once

namespace deck {

// How far behind the audio clock the finger's path is played: just enough that the next touch
// event has nearly always arrived. It is learnt from how old the newest event is each time another
// comes, which covers the touch rate, delivery jitter and the device's block size in one figure.
class TouchDelay {
 public:
  void begin(double intervalMs);
  void observe(double ageMs);
  // The delay after this much more time. It moves gently, since a change in it bends the pitch.
  double advance(double elapsedMs);

 private:
  double wantedMs() const;

  double meanAgeMs_ = 0;
  // The mean distance of an age from that mean. It is remembered from one gesture to the next.
  double spreadMs_ = 1.5;
  double delayMs_ = 0;
  int observed_ = 0;
  int outliersInARow_ = 0;
};

}  // namespace deck
