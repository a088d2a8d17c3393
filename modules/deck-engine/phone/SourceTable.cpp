#include "SourceTable.h"

#include <algorithm>
#include <utility>

namespace deck {

void SourceTable::add(int32_t sourceId, std::shared_ptr<AudioFile> file) {
  const std::scoped_lock lock(mutex_);
  files_[sourceId] = std::move(file);
}

void SourceTable::remove(int32_t sourceId) {
  const std::scoped_lock lock(mutex_);
  files_.erase(sourceId);
}

void SourceTable::fill(const PageRequest& request) {
  const std::shared_ptr<AudioFile> file = find(request.sourceId);
  if (!file) {
    std::fill_n(request.left, kPageFrames, 0.0f);
    std::fill_n(request.right, kPageFrames, 0.0f);
    return;
  }
  file->reader().read(int64_t{request.page} * kPageFrames, kPageFrames, request.left,
                      request.right);
  if (file->error()) {
    remove(request.sourceId);
    listener_.sourceFailed(request.sourceId);
  }
}

std::shared_ptr<AudioFile> SourceTable::find(int32_t sourceId) {
  const std::scoped_lock lock(mutex_);
  const auto found = files_.find(sourceId);
  return found == files_.end() ? nullptr : found->second;
}

}  // namespace deck
