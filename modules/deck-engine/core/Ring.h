#pragma once

#include <array>
#include <atomic>
#include <cstddef>

namespace deck {

// A wait-free queue from one thread to one other.
template <typename Item, size_t kCapacity>
class Ring {
  static_assert((kCapacity & (kCapacity - 1)) == 0, "the counters may wrap only at a power of two");

 public:
  bool push(const Item& item) {
    if (size() == kCapacity) return false;
    const size_t written = written_.load(std::memory_order_relaxed);
    items_[written % kCapacity] = item;
    written_.store(written + 1, std::memory_order_release);
    return true;
  }

  bool pop(Item& item) {
    if (size() == 0) return false;
    const size_t read = read_.load(std::memory_order_relaxed);
    item = items_[read % kCapacity];
    read_.store(read + 1, std::memory_order_release);
    return true;
  }

  size_t size() const {
    return written_.load(std::memory_order_acquire) - read_.load(std::memory_order_acquire);
  }

 private:
  std::array<Item, kCapacity> items_{};
  std::atomic<size_t> written_{0};
  std::atomic<size_t> read_{0};
};

}  // namespace deck
