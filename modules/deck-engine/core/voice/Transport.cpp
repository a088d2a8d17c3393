#include "Transport.h"

#include <algorithm>
#include <cmath>

#include "../dsp/Curves.h"

namespace deck {
namespace {

constexpr double kSlowestRate = 0.5;
constexpr double kFastestRate = 2;
constexpr double kWidestShiftSemitones = 12;
constexpr double kShortestLoopMs = 20;
// Loop Out is pressed on what is heard, which the track has already run a little past.
constexpr double kLateLoopOutMs = 300;
// Below this speed the level fades, as a cartridge's does, so a record at rest gives no DC.
constexpr double kFullLevelSpeed = 0.2;
// The sound is faded this long before the record runs into an end of the track.
constexpr double kEdgeFadeMs = 6;
// Pages are kept this far both ways, which covers a hand that reverses or flicks without warning.
constexpr double kNearbyMs = 1500;
// At speed, they are also kept for this long ahead.
constexpr double kForesightMs = 300;

}  // namespace

Transport::Transport(double sampleRate, PageCache& cache, Resampler& resampler)
    : sampleRate_(sampleRate), tape_(cache), pickup_(sampleRate, tape_, resampler) {}

void Transport::load(const Source& source, double startMs) {
  setPlaying(false);
  returnToMotor();
  pickup_.silence();
  tape_.load(source);
  place_ = placeOf(startMs);
}

bool Transport::stepToNext() {
  if (!tape_.isJoined()) return false;
  const auto length = static_cast<double>(source().frames);
  tape_.stepToNext();
  place_ -= length;
  pickup_.shift(-length);
  return true;
}

void Transport::setPlaying(bool playing) {
  playing_ = playing && source();
  if (playing_ || !platter_.isDriven()) return;
  jumpTo(tape_.confine(place_));
}

void Transport::seek(double positionMs) {
  const double place = placeOf(positionMs);
  // Under a drag the snatch that is sounding plays out, and the next one starts from here.
  if (!scrubbing_) pickup_.lift();
  preview_.noteMove();
  if (platter_.motion() != Motion::held) {
    platter_.stop();
    slipPlace_.reset();
  }
  if (loop() && (place < loop()->start || place >= loop()->end)) stopLoop();
  tape_.forgetPrevious();
  place_ = place;
  speed_ = 0;
}

void Transport::setRate(double rate) {
  pace_.rate = std::clamp(rate, kSlowestRate, kFastestRate);
}

void Transport::setPitch(double semitones) {
  pace_.pitch =
      std::exp2(std::clamp(semitones, -kWidestShiftSemitones, kWidestShiftSemitones) / 12);
}

void Transport::setSlip(bool on) {
  slips_ = on;
  if (!on) slipPlace_.reset();
  if (on && !slipPlace_ && platter_.motion() != Motion::motor) slipPlace_ = place_;
}

void Transport::startLoop(double startMs, double endMs) {
  const auto start = static_cast<int64_t>(placeOf(startMs));
  // The length is rounded, and not the end, so that it is as near the beats asked for as can be.
  const auto end =
      std::min(start + static_cast<int64_t>(placeOf(endMs - startMs)), source().frames);
  if (source().msOf(end - start) < kShortestLoopMs) return;
  // A loop that is shortened wraps, and so stays on the beat.
  const bool resized = loop() && loop()->start == start;
  changeLoop(Tape::Loop{start, end, false});
  if (!resized && source().msOf(place_ - end) > kLateLoopOutMs) jumpTo(start);
}

void Transport::changeLoop(const std::optional<Tape::Loop>& next) {
  const double frame = tape_.trackFrame(place_);
  // The sound carries straight on, unless the pickup has already read across an edge that changes.
  const double readTo = frame + pickup_.lead(pace_) + source().framesOf(Tail::kFadeMs);
  if ((loop() && readTo > loop()->end) || (next && readTo > next->end)) pickup_.lift();
  pickup_.shift(frame - place_);
  place_ = frame;
  if (slipPlace_) slipPlace_ = tape_.trackFrame(*slipPlace_);
  if (scrubbing_) preview_.begin();
  tape_.setLoop(next);
}

void Transport::grab(double stampMs) {
  if (!source()) return;
  if (scrubbing_) returnToMotor();
  platter_.grab(stampMs, speed_);
  setSlip(slips_);
}

void Transport::beginScrub() {
  if (!source()) return;
  returnToMotor();
  scrubbing_ = true;
  speed_ = 0;
  preview_.begin();
}

void Transport::returnToMotor() {
  if (!scrubbing_ && platter_.isDriven()) return;
  scrubbing_ = false;
  platter_.stop();
  slipPlace_.reset();
  jumpTo(place_);
}

std::optional<double> Transport::slipMs() const {
  return slipPlace_ ? std::optional(msAt(*slipPlace_)) : std::nullopt;
}

double Transport::secondsLeft() const {
  return (source().frames - tape_.trackFrame(place_)) / source().sampleRate / pace_.rate;
}

void Transport::wantPagesNow() {
  tape_.want(place_, place_ + pickup_.lead(pace_));
  tape_.want(place_ - kPageFrames / 4, place_);
}

void Transport::wantPagesSoon() {
  tape_.wantLoopEdges();
  if (slipPlace_) tape_.want(*slipPlace_ - kPageFrames / 4, *slipPlace_ + 2 * kPageFrames);
  const double nearby = source().framesOf(kNearbyMs);
  double far = nearby + source().framesOf(kForesightMs * std::abs(speed_));
  if (loop() && loop()->entered) far = std::min<double>(far, loop()->end - loop()->start);
  // Outwards from the playhead, so that the nearest pages come first.
  for (double from = 0; from < far; from += kPageFrames) {
    const double to = std::min(from + kPageFrames, far);
    if (speed_ >= 0 || from < nearby) tape_.want(place_ + from, place_ + to);
    if (speed_ < 0 || from < nearby) tape_.want(place_ - to, place_ - from);
  }
}

void Transport::render(const Stereo& out) {
  const double elapsedMs = 1000 * out.frames / sampleRate_;
  tape_.notePlace(place_);
  if (!platter_.isDriven()) {
    turnByHand(elapsedMs, out);
  } else if (!playing_) {
    pickup_.rest(out);
  } else if (scrubbing_) {
    preview_.render(pickup_, place_, pace_.pitch, elapsedMs, out);
  } else {
    runMotor(out);
  }
}

// While a page is late the track waits for it, so that none of the music is skipped.
void Transport::runMotor(const Stereo& out) {
  // Back on a whole frame, neutral play is the file itself again.
  const bool couldBeExact = pace_.rate == 1 && pace_.pitch == 1 && pickup_.step() == 1;
  if (couldBeExact && place_ != std::round(place_)) jumpTo(std::round(place_));
  speed_ = pickup_.play(place_, pace_, out) ? pace_.rate : 0;
  place_ += out.frames * speed_ * pickup_.step();
}

void Transport::turnByHand(double elapsedMs, const Stereo& out) {
  const double motorSpeed = playing_ ? pace_.rate : 0;
  const Move move = platter_.advance(elapsedMs, motorSpeed);
  place_ = tape_.confine(place_ + source().framesOf(move.skipMs));

  const double shortlyAt = place_ + source().framesOf(move.speedTo * kEdgeFadeMs);
  const bool atEdge = tape_.confine(shortlyAt) != shortlyAt;
  pickup_.follow(place_, move, atEdge ? 0 : easeInOut(std::abs(move.speedTo) / kFullLevelSpeed),
                 out);

  // Travel past an end is forgotten, so the record moves again as soon as the finger turns back.
  const double reached =
      place_ + source().framesOf(elapsedMs * (move.speedFrom + move.speedTo) / 2);
  place_ = tape_.confine(reached);
  speed_ = place_ == reached ? move.speedTo : 0;
  if (place_ != reached) platter_.block();

  if (slipPlace_)
    slipPlace_ = tape_.confine(*slipPlace_ + source().framesOf(elapsedMs * motorSpeed));
  if (slipPlace_ && (platter_.isRunningUp() || platter_.isDriven())) {
    jumpTo(*slipPlace_);
    slipPlace_.reset();
    platter_.stop();
    speed_ = motorSpeed;
  }
}

double Transport::msAt(double place) const {
  return source().msOf(std::clamp<double>(tape_.trackFrame(place), 0, source().frames));
}

double Transport::placeOf(double positionMs) const {
  return std::clamp<double>(std::round(source().framesOf(positionMs)), 0, source().frames);
}

void Transport::jumpTo(double place) {
  pickup_.lift();
  place_ = place;
  speed_ = 0;
}

}  // namespace deck
