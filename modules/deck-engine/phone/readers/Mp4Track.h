#pragma once

#include <cstdint>
#include <optional>
#include <vector>

#include "../../decode/ByteSource.h"
#include "Ffmpeg.h"

namespace deck {

// The AAC or ALAC track of an MP4 file: a decoder for it, and where each of its packets lies.
struct Mp4Track {
  struct Packet {
    int64_t offset;
    int size;
  };

  static std::optional<Mp4Track> of(ByteSource& source);

  FfmpegPointer<AVCodecContext> decoder;
  std::vector<Packet> packets;
  // The encoder's delay, which is decoded and dropped.
  int64_t leadingFrames = 0;
  // The length that the file claims, without the delay.
  double claimedSeconds = 0;
};

}  // namespace deck
