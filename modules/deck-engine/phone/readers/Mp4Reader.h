#pragma once

#include <memory>
#include <vector>

#include "../../decode/BlockReader.h"
#include "Mp4Track.h"

namespace deck {

// AAC and ALAC in MP4, by the audio library's FFmpeg. Packets are of one length, so each is placed
// by its number: timestamps are rounded in some files and uneven in others.
class Mp4Reader final : public BlockReader {
 public:
  // Null unless the content is such a file. `source` must outlive the reader.
  static std::unique_ptr<AudioReader> open(ByteSource& source);

  Mp4Reader(ByteSource& source, Mp4Track track);

  const char* format() const override { return "m4a"; }
  int sampleRate() const override { return sampleRate_; }
  int64_t frames() const override { return frames_; }

 private:
  bool decodeBlock(int64_t frame, Block& block) override;
  // Leaves the audio in decoded_. False if the packet is damaged.
  bool decodePacket(int64_t index);
  void mixDecoded(Block& block);

  ByteSource& source_;
  const Mp4Track track_;
  const FfmpegPointer<AVFrame> decoded_{av_frame_alloc()};
  std::vector<float> interleaved_;
  int sampleRate_ = 0;
  int packetFrames_ = 0;
  int64_t frames_ = 0;
  int64_t nextPacket_ = 0;
};

}  // namespace deck
