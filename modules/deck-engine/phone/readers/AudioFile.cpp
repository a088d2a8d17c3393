#include "AudioFile.h"

#include <fstream>
#include <utility>
#include <vector>

#include "../../decode/ByteWindow.h"
#include "../../decode/OpenReader.h"
#include "Mp4Reader.h"
#include "OpusReader.h"
#include "VorbisReader.h"

namespace deck {
namespace {

// SEEK_INDEX_SUFFIX in src/host.ts.
constexpr char kSeekIndexSuffix[] = ".index";

std::unique_ptr<AudioReader> openWithIndex(ByteSource& source, const std::string& indexPath) {
  FileBytes indexFile(indexPath);
  std::vector<uint8_t> savedIndex(indexFile.size());
  indexFile.read(0, savedIndex.data(), savedIndex.size());

  OpenedReader opened = openReader(source, savedIndex);
  if (!opened.newIndex.empty()) {
    // If this fails, the next opening scans again.
    std::ofstream(indexPath, std::ios::binary)
        .write(reinterpret_cast<const char*>(opened.newIndex.data()),
               static_cast<std::streamsize>(opened.newIndex.size()));
  }
  return std::move(opened.reader);
}

std::unique_ptr<AudioReader> openWithLibrary(ByteSource& source) {
  ByteWindow bytes(source);
  if (bytes.matches(4, "ftyp")) return Mp4Reader::open(source);
  if (!bytes.matches(0, "OggS")) return nullptr;
  std::unique_ptr<AudioReader> opus = OpusReader::open(source);
  return opus ? std::move(opus) : VorbisReader::open(source);
}

}  // namespace

AudioFile::AudioFile(const std::string& path) : bytes_(path) {
  if (!bytes_.exists()) return;
  reader_ = openWithIndex(bytes_, path + kSeekIndexSuffix);
  if (!reader_) reader_ = openWithLibrary(bytes_);
  if (reader_ && !isPlayable(*reader_)) reader_.reset();
}

const char* AudioFile::error() const {
  if (!bytes_.exists() || bytes_.hasFailed()) return "not-found";
  return reader_ ? nullptr : "unsupported";
}

}  // namespace deck
