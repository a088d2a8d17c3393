#pragma once

#include <string>

#include "../../decode/ByteSource.h"

namespace deck {

// A file on the phone's storage, which stays readable if it is deleted while open.
class FileBytes final : public ByteSource {
 public:
  explicit FileBytes(const std::string& path);
  FileBytes(const FileBytes&) = delete;
  FileBytes& operator=(const FileBytes&) = delete;
  ~FileBytes() override;

  bool exists() const { return descriptor_ >= 0; }
  // Bytes that were there on opening could not be read.
  bool hasFailed() const { return failed_; }

  int64_t size() const override { return size_; }
  size_t read(int64_t offset, void* destination, size_t count) override;

 private:
  const int descriptor_;
  int64_t size_ = 0;
  bool failed_ = false;
};

}  // namespace deck
