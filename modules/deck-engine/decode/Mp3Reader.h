#pragma once

#include "BlockReader.h"
#include "Mp3FrameDecoder.h"
#include "Mp3Index.h"
#include "OpenReader.h"

namespace deck {

// To keep the two apart, this class calls an MPEG frame a packet, and a frame is one instant.
class Mp3Reader final : public BlockReader {
 public:
  static OpenedReader open(ByteSource& source, int64_t offset,
                           const std::vector<uint8_t>& savedIndex);

  Mp3Reader(ByteSource& source, const Mp3Frame& first, Mp3Index index);

  const char* format() const override { return "mp3"; }
  int sampleRate() const override { return header_.sampleRate; }
  int64_t frames() const override { return frames_; }

 private:
  bool decodeBlock(int64_t frame, Block& block) override;
  void seek(int64_t packet);
  int decodePacket(int16_t* samples);

  ByteWindow bytes_;
  Mp3Stream stream_;
  const Mp3Header header_;
  const Mp3Index index_;
  int leadingFrames_;
  int64_t frames_;
  ma_dr_mp3dec decoder_{};
  int64_t nextPacket_ = -1;
  int64_t nextOffset_ = 0;
};

}  // namespace deck
