#pragma once

#include <array>
#include <optional>

#include "Messages.h"
#include "dsp/Stereo.h"
#include "dsp/Tail.h"
#include "tape/PageCache.h"
#include "tape/Resampler.h"
#include "voice/Voice.h"

namespace deck {

// Which track is playing, and how one gives way to the next: with no gap, or mixed on a second
// voice. It does this by itself, since JavaScript may be asleep when the moment comes.
class Deck {
 public:
  class Listener {
   public:
    virtual void onTrackEvent(ReportKind kind, int32_t sourceId) = 0;

   protected:
    ~Listener() = default;
  };

  struct Upcoming {
    Track track;
    double mixSeconds = 0;
  };

  Deck(double sampleRate, PageCache& cache, Resampler& resampler, Listener& listener);

  void load(const Track& track, double startMs);
  void setNext(const Upcoming& next) { replace(next_, next); }
  // Has no effect if that track is no longer the next one.
  void retuneNext(const Upcoming& next);
  void mixNow(const Upcoming& incoming) { replace(urgent_, incoming); }
  void play();
  void setSlip(bool on);
  void setCues(const std::array<double, 4>& positionsMs) { cuesMs_ = positionsMs; }

  // The controls belong to the incoming track from the start of a transition.
  Voice& current() { return *current_; }
  const Transport& transport() const { return current_->transport; }
  // The current transport, for a move that cuts a transition short and leaves that track alone.
  Transport& takeOver();
  std::optional<double> mixPosition() const;
  bool isMoving() const { return transport().isMoving() || urgent_.track.source; }

  void wantPages();
  void render(const Stereo& out);

 private:
  void replace(Upcoming& slot, const Upcoming& upcoming);
  void release(const Source& source);
  void retire(Voice& voice);
  void wantStretch(const Source& source, double fromMs, double lengthMs);
  bool canStart(const Upcoming& upcoming) const;
  void startMix(Upcoming& upcoming);
  void addOutgoing(const Stereo& out);
  void runOut();
  void announce(Upcoming& upcoming);

  double sampleRate_;
  PageCache& cache_;
  Listener& listener_;
  std::array<Voice, 2> voices_;
  Voice* current_ = &voices_[0];
  Voice* outgoing_ = &voices_[1];
  Tail tail_;
  Upcoming next_;
  // A Mix Now that is waiting for its first pages.
  Upcoming urgent_;
  std::array<double, 4> cuesMs_{};
  double mixFrames_ = 0;
  double mixedFrames_ = 0;
  // Less than 1 if the outgoing track was itself still fading in.
  double outgoingLevel_ = 1;
};

}  // namespace deck
