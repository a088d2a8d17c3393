#pragma once

#include <array>
#include <cstdint>

namespace deck {

// The numbers of src/protocol.ts. Hosts pad a short command with zeros.
using Command = std::array<double, 12>;
using Report = std::array<double, 12>;

enum class CommandKind {
  mark,
  load,
  unload,
  setNext,
  retuneNext,
  mixNow,
  play,
  pause,
  seek,
  setRate,
  setPitch,
  setEq,
  setFilter,
  setColor,
  setSlip,
  setCut,
  setCues,
  startLoop,
  stopLoop,
  addSfx,
  fireSfx,
  beginScratch,
  moveScratch,
  spin,
  endScratch,
  beginScrub,
  moveScrub,
  endScrub,
};

enum class ReportKind { position, advanced, ended, released };

// What moves the track. `motor` covers a paused deck too.
enum class Motion { motor, held, thrown, scrubbed };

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
