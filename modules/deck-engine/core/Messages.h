#pragma once

#include <array>
#include <cstdint>

namespace deck {

// The numbers of src/protocol.ts. Hosts pad a short command with zeros.
using Command = std::array<double, 12>;
using Report = std::array<double, 12>;

constexpr int kPageFrames = 16384;

// A page that the core wants: kPageFrames of a source at its own sample rate, as stereo, with
// zeros past its end. `left` and `right` belong to the host until it hands the request back.
struct PageRequest {
  int32_t sourceId;
  int32_t page;
  int32_t slot;
  float* left;
  float* right;
};

}  // namespace deck
