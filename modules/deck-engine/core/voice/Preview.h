#pragma once

#include "../dsp/Stereo.h"
#include "Pickup.h"

namespace deck {

// The sound of a seek drag: short snatches at normal pitch from wherever the finger has got to.
class Preview {
 public:
  void begin() {
    ageMs_ = kLongestMs;
    moved_ = false;
  }

  void noteMove() { moved_ = true; }

  void render(Pickup& pickup, double place, double pitch, double elapsedMs, const Stereo& out) {
    if (moved_ && ageMs_ >= kShortestMs && pickup.canFollow(place, pitch)) {
      pickup.lift();
      head_ = place;
      ageMs_ = 0;
      moved_ = false;
    }
    if (ageMs_ >= kLongestMs) return pickup.rest(out);
    pickup.follow(head_, {pitch, pitch}, 1, out);
    head_ += out.frames * pitch * pickup.step();
    ageMs_ += elapsedMs;
  }

 private:
  // Shorter snatches buzz instead of sounding like the music.
  static constexpr double kShortestMs = 70;
  // Where the finger stops, enough is played to know a kick by, and then there is silence.
  static constexpr double kLongestMs = 160;

  double head_ = 0;
  double ageMs_ = kLongestMs;
  bool moved_ = false;
};

}  // namespace deck
