#include "PageCache.h"

#include <algorithm>

namespace deck {
namespace {

constexpr int kSamplesPerSlot = 2 * kPageFrames;

struct PageSpan {
  PageSpan(const Source& source, int64_t from, int64_t to) {
    from = std::max<int64_t>(from, 0);
    to = std::min(to, source.frames);
    first = from / kPageFrames;
    last = from < to ? (to - 1) / kPageFrames : first - 1;
  }

  int64_t first;
  int64_t last;
};

}  // namespace

PageCache::PageCache() : samples_(kSlots * kSamplesPerSlot) {}

void PageCache::beginRound() {
  ++round_;
  for (int32_t slot; finished_.pop(slot); --pending_) slots_[slot].pending = false;
}

void PageCache::want(const Source& source, int64_t from, int64_t to) {
  const PageSpan span(source, from, to);
  for (int64_t page = span.first; page <= span.last; ++page) {
    const int slot = find(source.id, page);
    if (slot >= 0) {
      slots_[slot].wantedInRound = round_;
    } else if (pending_ < kMostPending) {
      request(source.id, static_cast<int32_t>(page));
    }
  }
}

bool PageCache::has(const Source& source, int64_t from, int64_t to) const {
  const PageSpan span(source, from, to);
  for (int64_t page = span.first; page <= span.last; ++page) {
    if (findReady(source.id, page) < 0) return false;
  }
  return true;
}

void PageCache::copy(const Source& source, int64_t from, const Stereo& out) const {
  out.clear();
  const PageSpan span(source, from, from + out.frames);
  for (int64_t page = span.first; page <= span.last; ++page) {
    const int slot = findReady(source.id, page);
    if (slot < 0) continue;
    const int64_t pageStart = page * kPageFrames;
    const int64_t start = std::max(from, pageStart);
    const int64_t end = std::min({from + out.frames, pageStart + kPageFrames, source.frames});
    const float* left = samples_.data() + slot * kSamplesPerSlot + (start - pageStart);
    std::copy_n(left, end - start, out.left + (start - from));
    std::copy_n(left + kPageFrames, end - start, out.right + (start - from));
  }
}

int PageCache::find(int32_t sourceId, int64_t page) const {
  for (int slot = 0; slot < kSlots; ++slot) {
    if (slots_[slot].page == page && slots_[slot].sourceId == sourceId) return slot;
  }
  return -1;
}

int PageCache::findReady(int32_t sourceId, int64_t page) const {
  const int slot = find(sourceId, page);
  return slot >= 0 && !slots_[slot].pending ? slot : -1;
}

// Reuses the slot that has gone unwanted the longest, unless more urgent pages fill them all.
void PageCache::request(int32_t sourceId, int32_t page) {
  Slot* oldest = nullptr;
  for (Slot& slot : slots_) {
    if (slot.pending || slot.wantedInRound == round_) continue;
    if (!oldest || slot.wantedInRound < oldest->wantedInRound) oldest = &slot;
  }
  if (!oldest) return;
  *oldest = {sourceId, page, true, round_};
  const auto slot = static_cast<int32_t>(oldest - slots_.data());
  float* left = samples_.data() + slot * kSamplesPerSlot;
  requests_.push({sourceId, page, slot, left, left + kPageFrames});
  ++pending_;
}

}  // namespace deck
