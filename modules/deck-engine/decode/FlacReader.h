#pragma once

#include <memory>

#include "BlockReader.h"
#include "FlacStream.h"

namespace deck {

// Finds places by bisection and measures the file by its last sound packet, so it needs neither a
// seek table nor a true length in the header. Packets are decoded singly: damage costs only its
// own.
class FlacReader final : public BlockReader {
 public:
  FlacReader(ByteSource& source, int64_t start);
  // For FLAC inside another container, which `unwrapped` takes off.
  FlacReader(std::unique_ptr<ByteSource> unwrapped, int64_t start, const char* format);

  const char* format() const override { return format_; }
  int sampleRate() const override { return stream_.sampleRate(); }
  int64_t frames() const override { return frames_; }

 private:
  bool decodeBlock(int64_t frame, Block& block) override;
  int64_t offsetBefore(int64_t streamFrame);
  int64_t lastEndFrame();
  std::optional<FlacPacket> decodeFirstPacket(int64_t offset, int64_t limit);
  bool decodePacket(const FlacPacket& packet);

  std::unique_ptr<ByteSource> unwrapped_;
  const char* format_ = "flac";
  FlacStream stream_;
  // A capture of a broadcast does not start counting at 0.
  int64_t startFrame_ = 0;
  int64_t frames_ = 0;
  // What follows the packet in `interleaved_`.
  int64_t nextOffset_ = 0;
  int64_t nextFrame_ = -1;
  std::vector<uint8_t> packetFile_;
  std::vector<float> interleaved_;
};

}  // namespace deck
