#pragma once

#include <cstdint>
#include <vector>

#include "Deck.h"
#include "Messages.h"
#include "Ring.h"
#include "dsp/Smoother.h"
#include "effects/ColorEffects.h"
#include "effects/Limiter.h"
#include "tape/PageCache.h"
#include "tape/Resampler.h"
#include "voice/OneShot.h"

namespace deck {

// The whole real-time core, as a host sees it. It knows nothing of files, threads or JavaScript.
// The constructor allocates all it will ever need (about 23 MB; make it on the heap). After that,
// nothing here allocates, locks or waits.
class Engine final : private Deck::Listener {
 public:
  explicit Engine(double sampleRate);

  // One thread at a time. False if the ring is full.
  bool send(const Command& command) { return commands_.push(command); }
  // One thread. Position reports come while anything moves: often in a scratch or a mix.
  bool takeReport(Report& report) { return reports_.pop(report); }

  // The decoder thread. Every request must be handed back, filled with zeros if need be.
  bool takePageRequest(PageRequest& request) { return cache_.takeRequest(request); }
  void finishPage(const PageRequest& request) { cache_.finish(request.slot); }

  // The audio thread, or its stand-in while the device is stopped.
  // Applies commands, takes in finished pages and asks for more. `render` begins with it.
  void update();
  void render(float* left, float* right, int frames);
  // Whether rendering would move anything or make a sound.
  bool isSounding() const;

 private:
  static constexpr size_t kReportCapacity = 1024;

  void apply(const Command& command);
  void renderChunk(const Stereo& out);
  bool isOnCourse() const;
  void reportPosition();
  void onTrackEvent(ReportKind kind, int32_t sourceId) override;

  double sampleRate_;
  Ring<Command, 1024> commands_;
  Ring<Report, kReportCapacity> reports_;
  PageCache cache_;
  Resampler resampler_;
  Deck deck_;
  ColorEffects color_;
  Smoother uncut_;
  std::vector<OneShot> oneShots_;
  Limiter limiter_;

  int64_t frame_ = 0;
  int64_t ringsUntilFrame_ = 0;
  int64_t reportedAtFrame_ = 0;
  double reportedSpeed_ = 0;
  bool reportIsDue_ = false;
  double mark_ = 0;
  double scrubId_ = 0;
};

}  // namespace deck
