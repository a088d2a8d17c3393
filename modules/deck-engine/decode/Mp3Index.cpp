#include "Mp3Index.h"

#include <algorithm>
#include <cstring>

namespace deck {
namespace {

// A saved index is 64-bit words: a checksum, the count of frames, then the offsets.
constexpr size_t kIndexHeadWords = 2;
constexpr size_t kScanReadBytes = 1 << 20;

// FNV-1a by words. It covers the file's size too, so another file's index does not pass.
int64_t indexChecksum(const Mp3Index& index, int64_t fileBytes) {
  uint64_t hash = 0xCBF29CE484222325;
  const auto add = [&hash](int64_t word) { hash = (hash ^ word) * 0x100000001B3; };
  add(Mp3Index::kFramesPerEntry);
  add(fileBytes);
  add(index.frameCount);
  std::for_each(index.offsets.begin(), index.offsets.end(), add);
  return static_cast<int64_t>(hash);
}

}  // namespace

Mp3Index Mp3Index::scan(ByteSource& source, const Mp3Frame& first) {
  ByteWindow bytes(source, kScanReadBytes);
  Mp3Stream stream(bytes, first.header);
  Mp3Index index;
  for (std::optional frame = first; frame; frame = stream.frameFrom(frame->end())) {
    if (index.frameCount++ % kFramesPerEntry == 0) index.offsets.push_back(frame->offset);
  }
  return index;
}

std::optional<Mp3Index> Mp3Index::restore(const std::vector<uint8_t>& saved, ByteWindow& bytes,
                                          const Mp3Frame& first) {
  std::vector<int64_t> words(saved.size() / sizeof(int64_t));
  if (words.size() <= kIndexHeadWords) return std::nullopt;
  std::memcpy(words.data(), saved.data(), words.size() * sizeof(int64_t));
  Mp3Index index{words[1], {words.begin() + kIndexHeadWords, words.end()}};
  if (words[0] != indexChecksum(index, bytes.size()) || index.offsets.front() != first.offset ||
      (index.frameCount - 1) / kFramesPerEntry + 1 != std::ssize(index.offsets)) {
    return std::nullopt;
  }
  const auto last = Mp3Stream(bytes, first.header).frameFrom(index.offsets.back());
  if (!last || last->offset != index.offsets.back()) return std::nullopt;
  return index;
}

std::vector<uint8_t> Mp3Index::save(int64_t fileBytes) const {
  std::vector<int64_t> words{indexChecksum(*this, fileBytes), frameCount};
  words.insert(words.end(), offsets.begin(), offsets.end());
  std::vector<uint8_t> saved(words.size() * sizeof(int64_t));
  std::memcpy(saved.data(), words.data(), saved.size());
  return saved;
}

}  // namespace deck
