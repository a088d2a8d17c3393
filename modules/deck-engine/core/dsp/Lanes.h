#pragma once

#include <cstring>

namespace deck {

// Four floats worked on at once. Clang and GCC turn this into NEON, SSE or WebAssembly SIMD,
// and every build adds them in the same order.
constexpr int kLaneCount = 4;
using Lanes = float __attribute__((vector_size(kLaneCount * sizeof(float))));

inline Lanes loadLanes(const float* from) {
  Lanes lanes;
  std::memcpy(&lanes, from, sizeof lanes);
  return lanes;
}

inline void storeLanes(float* to, Lanes lanes) {
  std::memcpy(to, &lanes, sizeof lanes);
}
inline Lanes greaterLanes(Lanes first, Lanes second) {
  return first < second ? second : first;
}
inline float sumOfLanes(Lanes lanes) {
  return (lanes[0] + lanes[1]) + (lanes[2] + lanes[3]);
}

}  // namespace deck
