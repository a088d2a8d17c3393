#pragma once

#include <cstdint>

namespace deck {

// A file that the host has open. Id 0 is no file.
struct Source {
  int32_t id = 0;
  double sampleRate = 48000;
  int64_t frames = 0;

  explicit operator bool() const { return id != 0; }
  double framesOf(double ms) const { return ms * sampleRate / 1000; }
  double msOf(double frame) const { return frame * 1000 / sampleRate; }
};

}  // namespace deck
