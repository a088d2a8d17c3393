#include "Platter.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Curves.h"

namespace deck {
namespace {

constexpr double kSpinGlideMs = 8;
// With the part of the path still to be heard at the lift, tempo is back in about 100 ms.
constexpr double kRunUpMs = 75;
// The fastest ordinary strokes peak just under this.
constexpr double kFlickSpeed = 4;
// If the lift arrives late the record has begun to brake, and is first brought back up to speed.
constexpr double kWindUpMs = 10;
constexpr double kThrowMsPerSpeed = 110;
constexpr double kLongestThrowMs = 900;
// The path is played out for no longer than this after a lift, whatever its stamps say.
constexpr double kLongestLiftMs = 60;

}  // namespace

void Platter::grab(double stampMs, double speed) {
  follower_.begin(stampMs);
  state_ = State::following;
  speed_ = speed;
}

void Platter::move(double offsetMs, double stampMs) {
  if (!isHeld()) return;
  if (state_ == State::spinning) follower_.catchUp();
  state_ = State::following;
  follower_.move(offsetMs, stampMs);
}

void Platter::spin(double speed) {
  if (!isHeld()) return;
  state_ = State::spinning;
  spinSpeed_ = std::clamp(speed, -kFastestSpeed, kFastestSpeed);
}

void Platter::lift(double stampMs) {
  if (state_ == State::following) {
    liftSpeed_ = follower_.speedAtLift(stampMs);
    glide(State::lifting, kLongestLiftMs);
  } else if (state_ == State::spinning) {
    liftSpeed_ = speed_;
    letGo();
  }
}

void Platter::block() {
  if (!isThrown()) return;
  speed_ = 0;
  glide(State::runningUp, kRunUpMs);
}

Motion Platter::motion() const {
  if (isHeld()) return Motion::held;
  return isThrown() ? Motion::thrown : Motion::motor;
}

Move Platter::advance(double elapsedMs, double motorSpeed) {
  Move move{speed_, speed_};
  if (state_ == State::spinning) {
    // The follower's clock runs on, in case the finger takes over again.
    follower_.advance(elapsedMs, 0);
    const double shortfall = (spinSpeed_ - speed_) * std::exp(-elapsedMs / kSpinGlideMs);
    move.speedTo = spinSpeed_ - (std::abs(shortfall) < 1e-6 ? 0 : shortfall);
  } else if (state_ == State::following || state_ == State::lifting) {
    move = follower_.advance(elapsedMs, speed_);
  } else {
    move.speedTo = nextGlideSpeed(elapsedMs, state_ == State::windingUp ? liftSpeed_ : motorSpeed);
  }
  speed_ = move.speedTo;
  glideLeftMs_ -= elapsedMs;

  if (state_ == State::lifting) {
    // A finger that stopped on a paused deck leaves the record exactly where it stopped.
    const bool placing = motorSpeed == 0 && liftSpeed_ == 0 && move.speedFrom != 0;
    if (!(follower_.isBehind() || placing) || glideLeftMs_ <= 0) letGo();
  } else if (state_ == State::windingUp && glideLeftMs_ <= 0) {
    glide(State::thrown, std::min(kThrowMsPerSpeed * std::abs(liftSpeed_), kLongestThrowMs));
  } else if (!isHeld() && glideLeftMs_ <= 0) {
    state_ = State::motor;
  }
  return move;
}

void Platter::letGo() {
  if (std::abs(liftSpeed_) <= kFlickSpeed) return glide(State::runningUp, kRunUpMs);
  // A flick that was still gathering speed keeps it.
  if (speed_ / liftSpeed_ > 1) liftSpeed_ = speed_;
  glide(State::windingUp, kWindUpMs);
}

void Platter::glide(State state, double lengthMs) {
  state_ = state;
  glideMs_ = glideLeftMs_ = lengthMs;
}

// Shrinks what is left of the difference from the goal, so the glide ends on time even if
// play, pause or the tempo changes the goal midway. A throw sheds speed fastest at first.
double Platter::nextGlideSpeed(double elapsedMs, double goalSpeed) {
  const auto remaining = [&](double leftMs) {
    const double share = std::max(leftMs, 0.0) / glideMs_;
    return state_ == State::thrown ? share * share : easeInOut(share);
  };
  const double kept = remaining(glideLeftMs_ - elapsedMs) / remaining(glideLeftMs_);
  return goalSpeed + (speed_ - goalSpeed) * kept;
}

}  // namespace deck
