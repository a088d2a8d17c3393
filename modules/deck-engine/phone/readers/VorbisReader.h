#pragma once

#define OV_EXCLUDE_STATIC_CALLBACKS
#include <audioapi/external/include/vorbis/vorbisfile.h>

#include <memory>
#include <vector>

#include "../../decode/BlockReader.h"
#include "ByteCursor.h"

namespace deck {

// Vorbis in Ogg, by the audio library's libvorbisfile.
class VorbisReader final : public BlockReader {
 public:
  // Null unless the content is such a file. `source` must outlive the reader.
  static std::unique_ptr<AudioReader> open(ByteSource& source);

  explicit VorbisReader(ByteSource& source);
  VorbisReader(const VorbisReader&) = delete;
  VorbisReader& operator=(const VorbisReader&) = delete;
  ~VorbisReader() override;

  const char* format() const override { return "ogg"; }
  int sampleRate() const override { return sampleRate_; }
  int64_t frames() const override { return frames_; }

 private:
  bool decodeBlock(int64_t frame, Block& block) override;

  ByteCursor cursor_;
  OggVorbis_File file_{};
  bool opened_ = false;
  std::vector<float> interleaved_;
  int sampleRate_ = 0;
  int64_t frames_ = 0;
};

}  // namespace deck
