#pragma once

#include <optional>

#include "../Messages.h"
#include "../dsp/Stereo.h"
#include "../motion/Platter.h"
#include "../tape/PageCache.h"
#include "../tape/Resampler.h"
#include "../tape/Tape.h"
#include "Pickup.h"
#include "Preview.h"

namespace deck {

// Where one track is and what moves it: the motor, a hand on the record, or a seek drag.
class Transport {
 public:
  Transport(double sampleRate, PageCache& cache, Resampler& resampler);

  // Paused. Whatever was sounding must have been faded out by the caller.
  void load(const Source& source, double startMs);
  void joinNext(const Source& next) { tape_.joinNext(next); }
  // Carries on into the joined track, if there is one, without a break.
  bool stepToNext();

  void setPlaying(bool playing);
  void seek(double positionMs);
  void setRate(double rate);
  void setPitch(double semitones);
  void setSlip(bool on);
  void startLoop(double startMs, double endMs);
  void stopLoop() { changeLoop(std::nullopt); }

  void grab(double stampMs);
  Platter& platter() { return platter_; }
  void beginScrub();
  // Ends a scratch, a throw or a drag where it is.
  void returnToMotor();

  const Source& source() const { return tape_.source(); }
  const std::optional<Tape::Loop>& loop() const { return tape_.loop(); }
  bool isPlaying() const { return playing_; }
  // Playing under the motor with no loop, and so bound for the end of the track.
  bool isRunningOut() const { return playing_ && !scrubbing_ && platter_.isDriven() && !loop(); }
  bool isMoving() const { return playing_ || scrubbing_ || !platter_.isDriven(); }
  Motion motion() const { return scrubbing_ ? Motion::scrubbed : platter_.motion(); }
  double positionMs() const { return msAt(place_); }
  std::optional<double> slipMs() const;
  // How fast the track moved in the last chunk.
  double speed() const { return speed_; }
  // Until the end of the track, at this tempo.
  double secondsLeft() const;

  void wantPagesNow();
  void wantPagesSoon();
  void render(const Stereo& out);

 private:
  double msAt(double place) const;
  double placeOf(double positionMs) const;
  void jumpTo(double place);
  void changeLoop(const std::optional<Tape::Loop>& loop);
  void runMotor(const Stereo& out);
  void turnByHand(double elapsedMs, const Stereo& out);

  double sampleRate_;
  Tape tape_;
  Pickup pickup_;
  Platter platter_;
  Preview preview_;
  Pace pace_;
  double place_ = 0;
  double speed_ = 0;
  // Where the track would be had the hand not touched it.
  std::optional<double> slipPlace_;
  bool playing_ = false;
  bool scrubbing_ = false;
  bool slips_ = false;
};

}  // namespace deck
