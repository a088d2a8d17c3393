#pragma once

#include <vector>

#include "ByteSource.h"

namespace deck {

// An Ogg file of one stream with its page headers taken out, up to the first damaged page.
class OggPayload final : public ByteSource {
 public:
  OggPayload(ByteSource& source, int64_t start);

  int64_t size() const override { return size_; }
  size_t read(int64_t offset, void* destination, size_t count) override;

 private:
  struct Page {
    int64_t payloadEnd;
    int64_t fileEnd;
  };

  ByteSource& source_;
  std::vector<Page> pages_;
  int64_t size_ = 0;
};

}  // namespace deck
