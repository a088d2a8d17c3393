#include "Deck.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "dsp/Curves.h"

namespace deck {
namespace {

// What a track needs decoded to start from a place, even through the stretcher at double speed.
constexpr double kReadyToStartMs = 360;
constexpr double kReadyBeforeMs = 20;
constexpr double kShortestMixSeconds = 0.01;
// The outgoing bass is gone after this share of a mix, before two kick drums can clash.
constexpr double kBassCutShare = 0.25;

}  // namespace

Deck::Deck(double sampleRate, PageCache& cache, Resampler& resampler, Listener& listener)
    : sampleRate_(sampleRate),
      cache_(cache),
      listener_(listener),
      voices_{{{sampleRate, cache, resampler}, {sampleRate, cache, resampler}}},
      tail_(sampleRate) {}

void Deck::load(const Track& track, double startMs) {
  for (Voice& voice : voices_) retire(voice);
  replace(next_, {});
  replace(urgent_, {});
  cuesMs_ = {};
  current_->load(track, startMs);
}

void Deck::retuneNext(const Upcoming& next) {
  if (next.track.source.id == next_.track.source.id) next_ = next;
}

void Deck::play() {
  Transport& transport = current_->transport;
  const bool over = transport.motion() == Motion::motor && transport.secondsLeft() <= 0;
  if (over && !next_.track.source) transport.seek(0);
  transport.setPlaying(true);
}

void Deck::setSlip(bool on) {
  for (Voice& voice : voices_) voice.transport.setSlip(on);
}

Transport& Deck::takeOver() {
  retire(*outgoing_);
  current_->fader.glideTo(1);
  return current_->transport;
}

std::optional<double> Deck::mixPosition() const {
  return outgoing_->transport.source() ? std::optional(mixedFrames_ / mixFrames_) : std::nullopt;
}

void Deck::wantPages() {
  for (Voice* voice : {current_, outgoing_}) voice->transport.wantPagesNow();
  wantStretch(urgent_.track.source, 0, kReadyToStartMs);
  for (Voice* voice : {current_, outgoing_}) voice->transport.wantPagesSoon();
  wantStretch(next_.track.source, 0, 2 * kReadyToStartMs);
  for (const double cueMs : cuesMs_) {
    wantStretch(transport().source(), cueMs - kReadyBeforeMs, kReadyToStartMs);
  }
}

void Deck::render(const Stereo& out) {
  const bool mixIsDue = transport().isRunningOut() && !mixPosition() && next_.mixSeconds > 0 &&
                        transport().secondsLeft() <= next_.mixSeconds;
  if (canStart(urgent_)) {
    startMix(urgent_);
  } else if (mixIsDue && canStart(next_)) {
    startMix(next_);
  }
  current_->transport.joinNext(transport().isRunningOut() ? next_.track.source : Source{});

  current_->render(out);
  if (mixPosition()) addOutgoing(out);
  tail_.addTo(out);
  if (transport().isRunningOut() && transport().secondsLeft() <= 0) runOut();
}

void Deck::replace(Upcoming& slot, const Upcoming& upcoming) {
  release(std::exchange(slot, upcoming).track.source);
}

void Deck::release(const Source& source) {
  if (source) listener_.onTrackEvent(ReportKind::released, source.id);
}

// Fades a voice out and empties it.
void Deck::retire(Voice& voice) {
  const Source source = voice.transport.source();
  if (!source) return;
  tail_.capture([&](const Stereo& chunk) { voice.render(chunk); });
  voice.load({}, 0);
  release(source);
}

void Deck::wantStretch(const Source& source, double fromMs, double lengthMs) {
  const double from = source.framesOf(std::clamp(fromMs, 0.0, source.msOf(source.frames)));
  cache_.want(source, std::llround(from), std::llround(from + source.framesOf(lengthMs)));
}

bool Deck::canStart(const Upcoming& upcoming) const {
  const Source& source = upcoming.track.source;
  return source && cache_.has(source, 0, std::llround(source.framesOf(kReadyToStartMs)));
}

void Deck::startMix(Upcoming& upcoming) {
  outgoingLevel_ = std::sin(mixPosition().value_or(1) * kHalfTurn / 2);
  retire(*outgoing_);
  std::swap(current_, outgoing_);

  Transport& leaving = outgoing_->transport;
  leaving.returnToMotor();
  leaving.stopLoop();
  leaving.joinNext({});
  leaving.setPlaying(true);
  const double seconds = std::min(upcoming.mixSeconds, leaving.secondsLeft());
  mixFrames_ = sampleRate_ * std::max(seconds, kShortestMixSeconds);
  mixedFrames_ = 0;

  current_->load(upcoming.track, 0);
  current_->fader.jumpTo(leaving.source() ? 0 : 1);
  current_->transport.setPlaying(true);
  announce(upcoming);
}

// An equal-power fade, which keeps the loudness of two unrelated tracks even.
void Deck::addOutgoing(const Stereo& out) {
  StereoBuffer<kChunkFrames> buffer;
  outgoing_->render(buffer.first(out.frames));
  out.add(buffer.first(out.frames));

  mixedFrames_ += out.frames;
  const double position = mixedFrames_ / mixFrames_;
  current_->fader.glideTo(std::sin(position * kHalfTurn / 2));
  outgoing_->fader.glideTo(outgoingLevel_ * std::cos(position * kHalfTurn / 2));
  outgoing_->equalizer.setLowShare(1 - easeInOut(position / kBassCutShare));
  if (position >= 1) takeOver();
}

void Deck::runOut() {
  Transport& transport = takeOver();
  const Source finished = transport.source();
  if (!next_.track.source) {
    transport.setPlaying(false);
    return listener_.onTrackEvent(ReportKind::ended, finished.id);
  }
  if (transport.stepToNext()) {
    current_->glideTo(next_.track);
    release(finished);
  } else {
    retire(*current_);
    current_->load(next_.track, 0);
    transport.setPlaying(true);
  }
  announce(next_);
}

void Deck::announce(Upcoming& upcoming) {
  cuesMs_ = {};
  listener_.onTrackEvent(ReportKind::advanced, std::exchange(upcoming, {}).track.source.id);
  // Whatever else was waiting was meant to follow the old track.
  replace(next_, {});
  replace(urgent_, {});
}

}  // namespace deck
