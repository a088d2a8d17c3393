#pragma once

#include <cstddef>
#include <cstdint>

namespace deck {

// The bytes of one file, however the host gets at them.
class ByteSource {
 public:
  virtual ~ByteSource() = default;

  virtual int64_t size() const = 0;

  // Returns how many bytes it gave: fewer than `count` only at the end of the file or on failure.
  virtual size_t read(int64_t offset, void* destination, size_t count) = 0;
};

}  // namespace deck
