#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "../Messages.h"
#include "../Ring.h"
#include "../dsp/Stereo.h"
#include "Source.h"

namespace deck {

// A fixed pool of decoded pages, so memory does not depend on a track's length. Each block, the
// audio thread says afresh which frames it wants, most urgent first; the host's decoder fills them.
class PageCache {
 public:
  // 16 MB: 47 s at 44.1 kHz, for two voices, the next track, cues and the one-shots.
  static constexpr int kSlots = 128;

  PageCache();

  // Audio thread. Ranges run from `from` up to `to`; frames outside a source are silence.
  void beginRound();
  void want(const Source& source, int64_t from, int64_t to);
  bool has(const Source& source, int64_t from, int64_t to) const;
  void copy(const Source& source, int64_t from, const Stereo& out) const;

  // Decoder thread.
  bool takeRequest(PageRequest& request) { return requests_.pop(request); }
  void finish(int32_t slot) { finished_.push(slot); }

 private:
  // Few enough that a seek never queues behind a backlog of pages that are no longer wanted.
  static constexpr int kMostPending = 4;

  struct Slot {
    int32_t sourceId = 0;
    int32_t page = 0;
    bool pending = false;
    int64_t wantedInRound = 0;
  };

  int find(int32_t sourceId, int64_t page) const;
  int findReady(int32_t sourceId, int64_t page) const;
  void request(int32_t sourceId, int32_t page);

  std::array<Slot, kSlots> slots_;
  std::vector<float> samples_;
  Ring<PageRequest, kMostPending> requests_;
  Ring<int32_t, kMostPending> finished_;
  int pending_ = 0;
  int64_t round_ = 0;
};

}  // namespace deck
