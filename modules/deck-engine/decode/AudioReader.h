#pragma once

#include <cstdint>

namespace deck {

// Any range of an audio file, as stereo at the file's own sample rate. A range holds the same
// audio whatever was read before it. One thread at a time may use a reader.
class AudioReader {
 public:
  virtual ~AudioReader() = default;

  // The usual extension of what the content is, such as "mp3".
  virtual const char* format() const = 0;
  virtual int sampleRate() const = 0;
  // Without the encoder's delay and padding.
  virtual int64_t frames() const = 0;

  // Always fills both channels: what lies past the end or cannot be decoded is silence.
  void read(int64_t firstFrame, int count, float* left, float* right);

 protected:
  // The range lies within the file and the channels are zeroed. Reading on from the last range
  // should not seek, as analysis reads whole files that way.
  virtual void decode(int64_t firstFrame, int count, float* left, float* right) = 0;
};

}  // namespace deck
