#pragma once

#include <optional>
#include <vector>

#include "ByteWindow.h"

namespace deck {

// What FLAC calls a frame. Its header says where in the music it belongs.
struct FlacPacket {
  int64_t offset;
  int64_t firstFrame;
  int frames;

  int64_t endFrame() const { return firstFrame + frames; }
};

// The STREAMINFO of a FLAC file, and the packets that agree with it.
class FlacStream {
 public:
  // `start` is where the file says "fLaC".
  FlacStream(ByteSource& source, int64_t start);

  int64_t size() const { return bytes_.size(); }
  int sampleRate() const { return sampleRate_; }
  int channels() const { return channels_; }
  int64_t firstPacketOffset() const { return firstPacketOffset_; }

  // The first header from `offset` and before `limit`. One in billions of bytes is false.
  std::optional<FlacPacket> findPacket(int64_t offset, int64_t limit);

  // Makes a FLAC file of just this packet. Returns where the search for the next should start.
  int64_t copyAsFile(const FlacPacket& packet, std::vector<uint8_t>& file);

 private:
  std::optional<FlacPacket> packetAt(int64_t offset);

  ByteWindow bytes_;
  std::vector<uint8_t> fileHead_;
  int largestPacketFrames_ = 0;
  bool packetsVary_ = false;
  int sampleRate_ = 0;
  int channels_ = 0;
  int sampleBits_ = 0;
  int64_t firstPacketOffset_ = 0;
};

}  // namespace deck
