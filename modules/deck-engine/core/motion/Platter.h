#pragma once

#include "../Messages.h"
#include "Follower.h"
#include "Move.h"

namespace deck {

// The record's speed from the moment a hand lands on it until the motor has it back.
class Platter {
 public:
  // `speed` is how fast the record was turning.
  void grab(double stampMs, double speed);
  void move(double offsetMs, double stampMs);
  void spin(double speed);
  void lift(double stampMs);
  // The record has run into an end of the track, which spends a throw.
  void block();
  // Gives the record back to the motor at once.
  void stop() { state_ = State::motor; }

  bool isDriven() const { return state_ == State::motor; }
  // Whether the hand has left and any throw is spent, so that only the run-up remains.
  bool isRunningUp() const { return state_ == State::runningUp; }
  Motion motion() const;
  double speed() const { return speed_; }

  // `motorSpeed` is what the record returns to: the tempo, or 0 on a paused deck.
  Move advance(double elapsedMs, double motorSpeed);

 private:
  enum class State { motor, following, spinning, lifting, windingUp, thrown, runningUp };

  bool isHeld() const { return state_ == State::following || state_ == State::spinning; }
  bool isThrown() const { return state_ == State::windingUp || state_ == State::thrown; }
  void letGo();
  void glide(State state, double lengthMs);
  double nextGlideSpeed(double elapsedMs, double goalSpeed);

  Follower follower_;
  State state_ = State::motor;
  double speed_ = 0;
  double spinSpeed_ = 0;
  double liftSpeed_ = 0;
  double glideMs_ = 0;
  double glideLeftMs_ = 0;
};

}  // namespace deck
