#pragma once

#include <memory>

// The audio library uses this, which phones have and Debian 12's libc++ lacks.
#if _LIBCPP_VERSION < 15000
namespace std {
template <size_t, typename Value>
Value* assume_aligned(Value* pointer) {
  return pointer;
}
}  // namespace std
#endif
