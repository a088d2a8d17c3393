#pragma once

#include <audioapi/external/include/opusfile/opusfile.h>

#include <memory>
#include <vector>

#include "../../decode/BlockReader.h"
#include "ByteCursor.h"

namespace deck {

// Opus in Ogg, by the audio library's libopusfile.
class OpusReader final : public BlockReader {
 public:
  // Null unless the content is such a file. `source` must outlive the reader.
  static std::unique_ptr<AudioReader> open(ByteSource& source);

  explicit OpusReader(ByteSource& source);

  const char* format() const override { return "opus"; }
  int sampleRate() const override { return 48000; }
  int64_t frames() const override { return op_pcm_total(file_.get(), -1); }

 private:
  bool decodeBlock(int64_t frame, Block& block) override;

  ByteCursor cursor_;
  const std::unique_ptr<OggOpusFile, decltype(&op_free)> file_;
  std::vector<float> interleaved_;
};

}  // namespace deck
