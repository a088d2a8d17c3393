#include "Engine.h"

#include <algorithm>
#include <cmath>

namespace deck {
namespace {

constexpr int kOneShotCount = 6;
// 40 dB down in 4 ms: as sharp as a crossfader can be without a click.
constexpr double kCutGlideMs = 0.6;
constexpr double kReportEveryMs = 15;
// While the track keeps its course, the screen can work out the places between two reports.
constexpr double kReportOnCourseEveryMs = 60;
// Longer than the silence between two repeats of the echo.
constexpr double kRingOutMs = 500;
constexpr float kInaudible = 1e-5f;

// For numbers from JavaScript, where a plain cast of one that is out of range would be undefined.
int32_t wholeNumber(double value) {
  return static_cast<int32_t>(std::clamp(value, -1.0, 2e9));
}

Source sourceIn(const Command& command) {
  if (command[1] == 0) return {};
  return {wholeNumber(command[1]), command[2], static_cast<int64_t>(command[3])};
}

Track trackIn(const Command& command) {
  return {
      sourceIn(command), command[4], command[5], {command[6], command[7], command[8]}, command[9]};
}

Deck::Upcoming upcomingIn(const Command& command) {
  return {trackIn(command), command[10]};
}

}  // namespace

Engine::Engine(double sampleRate)
    : sampleRate_(sampleRate),
      deck_(sampleRate, cache_, resampler_, *this),
      color_(sampleRate),
      uncut_(sampleRate, kCutGlideMs, 1),
      oneShots_(kOneShotCount, OneShot(sampleRate, cache_, resampler_)),
      limiter_(sampleRate) {}

void Engine::update() {
  cache_.beginRound();
  for (Command command; commands_.pop(command);) {
    const auto isFinite = [](double value) { return std::isfinite(value); };
    if (std::all_of(command.begin(), command.end(), isFinite)) apply(command);
  }
  deck_.wantPages();
  for (OneShot& oneShot : oneShots_) oneShot.wantPages();
  if (reportIsDue_) reportPosition();
}

void Engine::render(float* left, float* right, int frames) {
  update();
  const bool wasMoving = deck_.isMoving();
  const bool wasStill = deck_.transport().speed() == 0;
  Stereo{left, right, frames}.inChunks([&](const Stereo& chunk) { renderChunk(chunk); });

  const double everyMs = isOnCourse() ? kReportOnCourseEveryMs : kReportEveryMs;
  const bool isStale = frame_ - reportedAtFrame_ >= sampleRate_ * everyMs / 1000;
  const bool startedOrStopped = wasStill != (deck_.transport().speed() == 0) || !deck_.isMoving();
  if (reportIsDue_ || (wasMoving && (isStale || startedOrStopped))) reportPosition();
}

bool Engine::isSounding() const {
  const auto isPlaying = [](const OneShot& oneShot) { return oneShot.isPlaying(); };
  return deck_.isMoving() || frame_ < ringsUntilFrame_ ||
         std::any_of(oneShots_.begin(), oneShots_.end(), isPlaying);
}

void Engine::apply(const Command& command) {
  const auto kind = static_cast<CommandKind>(wholeNumber(command[0]));
  const double value = command[1];
  Voice& voice = deck_.current();
  const bool scrubbing = voice.transport.motion() == Motion::scrubbed;
  // A finger's moves come many times a frame, and the regular reports cover them.
  reportIsDue_ |= kind != CommandKind::moveScratch && kind != CommandKind::moveScrub;

  switch (kind) {
    case CommandKind::mark:
      mark_ = value;
      return;
    case CommandKind::load:
    case CommandKind::unload:
      color_.set(0, 0);
      return deck_.load(trackIn(command), command[10]);
    case CommandKind::setNext:
      return deck_.setNext(upcomingIn(command));
    case CommandKind::retuneNext:
      return deck_.retuneNext(upcomingIn(command));
    case CommandKind::mixNow:
      return deck_.mixNow(upcomingIn(command));
    case CommandKind::play:
      return deck_.play();
    case CommandKind::pause:
      return deck_.takeOver().setPlaying(false);
    case CommandKind::seek:
      // A jump wins over a drag or a glide, whose next move would undo it.
      if (scrubbing) voice.transport.returnToMotor();
      return deck_.takeOver().seek(value);
    case CommandKind::setRate:
      return voice.transport.setRate(value);
    case CommandKind::setPitch:
      return voice.transport.setPitch(value);
    case CommandKind::setEq:
      return voice.equalizer.setGains({value, command[2], command[3]});
    case CommandKind::setFilter:
      return voice.filter.setPosition(value);
    case CommandKind::setColor:
      return color_.set(wholeNumber(value), command[2]);
    case CommandKind::setSlip:
      return deck_.setSlip(value != 0);
    case CommandKind::setCut:
      return uncut_.glideTo(value != 0 ? 0 : 1);
    case CommandKind::setCues:
      return deck_.setCues({value, command[2], command[3], command[4]});
    case CommandKind::startLoop:
      return voice.transport.startLoop(value, command[2]);
    case CommandKind::stopLoop:
      return voice.transport.stopLoop();
    case CommandKind::addSfx:
      if (command[4] >= 0 && command[4] < kOneShotCount) {
        oneShots_[wholeNumber(command[4])].load(sourceIn(command));
      }
      return;
    case CommandKind::fireSfx:
      if (value >= 0 && value < kOneShotCount) oneShots_[wholeNumber(value)].fire();
      return;
    case CommandKind::beginScratch:
      return deck_.takeOver().grab(value);
    case CommandKind::moveScratch:
      return voice.transport.platter().move(value, command[2]);
    case CommandKind::spin:
      return voice.transport.platter().spin(value);
    case CommandKind::endScratch:
      return voice.transport.platter().lift(value);
    case CommandKind::beginScrub:
      return deck_.takeOver().beginScrub();
    case CommandKind::moveScrub:
      if (scrubbing) voice.transport.seek(value);
      return;
    case CommandKind::endScrub:
      if (scrubbing) voice.transport.returnToMotor();
      scrubId_ = value;
      return;
  }
}

void Engine::renderChunk(const Stereo& out) {
  deck_.render(out);
  color_.process(out);
  if (!uncut_.restsAt(1)) {
    for (int frame = 0; frame < out.frames; ++frame) out.scale(frame, uncut_.next());
  }
  for (OneShot& oneShot : oneShots_) oneShot.addTo(out);
  limiter_.process(out);

  frame_ += out.frames;
  if (std::abs(out.left[0]) + std::abs(out.right[0]) > kInaudible) {
    ringsUntilFrame_ = frame_ + std::llround(sampleRate_ * kRingOutMs / 1000);
  }
}

bool Engine::isOnCourse() const {
  const Transport& transport = deck_.transport();
  const bool byHand = transport.motion() == Motion::held || transport.motion() == Motion::thrown;
  return !byHand && !deck_.mixPosition() && transport.speed() == reportedSpeed_;
}

void Engine::reportPosition() {
  // If the host falls behind, positions wait, and leave room for events that must not be lost.
  reportIsDue_ = reports_.size() >= kReportCapacity / 2;
  if (reportIsDue_) return;
  reportedAtFrame_ = frame_;
  const Transport& transport = deck_.transport();
  reportedSpeed_ = transport.speed();
  const auto& loop = transport.loop();
  constexpr double kNone = -1;
  reports_.push({
      static_cast<double>(ReportKind::position),
      static_cast<double>(frame_),
      transport.positionMs(),
      transport.speed(),
      static_cast<double>(transport.isPlaying()),
      static_cast<double>(transport.motion()),
      transport.slipMs().value_or(kNone),
      loop ? transport.source().msOf(loop->start) : kNone,
      loop ? transport.source().msOf(loop->end) : kNone,
      deck_.mixPosition().value_or(kNone),
      scrubId_,
      mark_,
  });
}

void Engine::onTrackEvent(ReportKind kind, int32_t sourceId) {
  if (kind == ReportKind::advanced) color_.set(0, 0);
  // A listener to `ended` or `advanced` may ask for the position, so that goes first.
  if (kind != ReportKind::released) reportPosition();
  reports_.push(
      {static_cast<double>(kind), static_cast<double>(frame_), static_cast<double>(sourceId)});
}

}  // namespace deck
