#include "FileBytes.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>

namespace deck {

FileBytes::FileBytes(const std::string& path)
    : descriptor_(::open(path.c_str(), O_RDONLY | O_CLOEXEC)) {
  struct stat status;
  if (exists() && ::fstat(descriptor_, &status) == 0) size_ = status.st_size;
}

FileBytes::~FileBytes() {
  if (exists()) ::close(descriptor_);
}

size_t FileBytes::read(int64_t offset, void* destination, size_t count) {
  if (offset < 0 || offset >= size_) return 0;
  const size_t wanted = static_cast<size_t>(std::min<uint64_t>(count, size_ - offset));
  size_t done = 0;
  while (done < wanted) {
    const ssize_t got = ::pread(descriptor_, static_cast<char*>(destination) + done, wanted - done,
                                static_cast<off_t>(offset + done));
    if (got < 0 && errno == EINTR) continue;
    if (got <= 0) break;
    done += got;
  }
  if (done < wanted) failed_ = true;
  return done;
}

}  // namespace deck
