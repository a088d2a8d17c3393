#pragma once

#include <map>
#include <memory>
#include <mutex>

#include "../core/Messages.h"
#include "JsListener.h"
#include "readers/AudioFile.h"

namespace deck {

// The files that the core may ask for pages of. Any thread may add and remove; one may fill.
class SourceTable {
 public:
  explicit SourceTable(const JsListener& listener) : listener_(listener) {}

  void add(int32_t sourceId, std::shared_ptr<AudioFile> file);
  void remove(int32_t sourceId);
  // With silence if the source is closed. A source that fails is reported, and closed.
  void fill(const PageRequest& request);

 private:
  std::shared_ptr<AudioFile> find(int32_t sourceId);

  const JsListener& listener_;
  std::mutex mutex_;
  std::map<int32_t, std::shared_ptr<AudioFile>> files_;
};

}  // namespace deck
