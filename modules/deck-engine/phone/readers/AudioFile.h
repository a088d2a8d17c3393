#pragma once

#include <memory>
#include <string>

#include "../../decode/AudioReader.h"
#include "FileBytes.h"

namespace deck {

// A file with the reader that its content calls for. It may write a seek index beside the file.
class AudioFile {
 public:
  explicit AudioFile(const std::string& path);

  // The EngineErrorCode that says why the file cannot be read, or null while it can.
  const char* error() const;
  // There is one if the file opened with no error.
  AudioReader& reader() { return *reader_; }

 private:
  FileBytes bytes_;
  std::unique_ptr<AudioReader> reader_;
};

}  // namespace deck
