#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <vector>

#include "../core/analysis/FeaturePass.h"
#include "readers/AudioFile.h"

namespace deck {

// The feature pass over one file, a few seconds at a time.
class FeatureRun {
 public:
  explicit FeatureRun(std::shared_ptr<AudioFile> file);

  // The next bytes of the pass, or nothing after the last.
  std::optional<std::vector<uint8_t>> next();
  const char* error() const { return file_->error(); }

 private:
  const std::shared_ptr<AudioFile> file_;
  FeaturePass pass_;
  int64_t nextFrame_ = 0;
};

}  // namespace deck
