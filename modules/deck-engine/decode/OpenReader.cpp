#include "OpenReader.h"

#include "FlacReader.h"
#include "Mp3Reader.h"
#include "OggPayload.h"
#include "PcmReader.h"

namespace deck {
namespace {

constexpr int kLowestSampleRate = 4000;
constexpr int kHighestSampleRate = 384000;

// Taggers put ID3 before files of any format, sometimes twice.
int64_t skipId3Tags(ByteWindow& bytes) {
  constexpr int kHeadBytes = 10;
  constexpr int kHasFooter = 0x10;
  int64_t offset = 0;
  while (bytes.matches(offset, "ID3")) {
    const uint8_t* head = bytes.at(offset, kHeadBytes);
    if (!head) break;
    int64_t size = 0;
    for (int i = 6; i < kHeadBytes; ++i) size = size << 7 | (head[i] & 0x7F);
    const int64_t end = offset + kHeadBytes + size + (head[5] & kHasFooter ? kHeadBytes : 0);
    if (end > bytes.size()) break;
    offset = end;
  }
  return offset;
}

OpenedReader openPcm(ByteSource& source, const std::optional<PcmLayout>& layout,
                     const std::vector<uint8_t>& savedIndex) {
  if (!layout) return {};
  if (layout->encoding == PcmEncoding::kMp3) {
    return Mp3Reader::open(source, layout->dataOffset, savedIndex);
  }
  return {PcmReader::open(source, *layout), {}};
}

// FLAC in Ogg is a FLAC file, cut into pages, behind nine bytes of its own.
OpenedReader openOggFlac(ByteSource& source, ByteWindow& bytes, int64_t start) {
  constexpr int kFirstPayloadOffset = 28;
  constexpr int kFlacStart = 9;
  if (!bytes.matches(start + kFirstPayloadOffset + kFlacStart, "fLaC")) return {};
  auto payload = std::make_unique<OggPayload>(source, start);
  return {std::make_unique<FlacReader>(std::move(payload), kFlacStart, "oga"), {}};
}

OpenedReader openByContent(ByteSource& source, const std::vector<uint8_t>& savedIndex) {
  ByteWindow bytes(source);
  const int64_t start = skipId3Tags(bytes);
  if (bytes.matches(start, "fLaC")) return {std::make_unique<FlacReader>(source, start), {}};
  if (bytes.matches(start, "OggS")) return openOggFlac(source, bytes, start);
  if (bytes.matches(start, "FORM"))
    return openPcm(source, PcmLayout::ofAiff(bytes, start), savedIndex);
  if (bytes.matches(start + 8, "WAVE")) {
    return openPcm(source, PcmLayout::ofWav(bytes, start), savedIndex);
  }
  if (bytes.matches(start + 4, "ftyp")) return {};
  // MP3 has no signature and may follow junk, so it comes last.
  return Mp3Reader::open(source, start, savedIndex);
}

}  // namespace

bool isPlayable(const AudioReader& reader) {
  return reader.frames() > 0 && reader.sampleRate() >= kLowestSampleRate &&
         reader.sampleRate() <= kHighestSampleRate;
}

OpenedReader openReader(ByteSource& source, const std::vector<uint8_t>& savedIndex) {
  OpenedReader opened = openByContent(source, savedIndex);
  return opened.reader && isPlayable(*opened.reader) ? std::move(opened) : OpenedReader{};
}

}  // namespace deck
