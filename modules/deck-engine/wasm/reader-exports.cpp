// What reader.ts calls. Each file gets an instance of its own, so there are no handles, nothing to
// free, and a file that traps the decoder takes no other down with it.
#include <optional>

#include "../core/analysis/FeaturePass.h"
#include "../decode/OpenReader.h"
#include "../decode/StereoMix.h"

#define DECK_EXPORT(name) extern "C" __attribute__((export_name(#name)))

extern "C" __attribute__((import_name("readBytes"))) size_t hostReadBytes(double offset,
                                                                          void* destination,
                                                                          size_t count);

namespace {

class HostBytes final : public deck::ByteSource {
 public:
  explicit HostBytes(int64_t size) : size_(size) {}

  int64_t size() const override { return size_; }
  size_t read(int64_t offset, void* destination, size_t count) override {
    return hostReadBytes(static_cast<double>(offset), destination, count);
  }

 private:
  int64_t size_;
};

std::optional<HostBytes> hostFile;
std::unique_ptr<deck::AudioReader> hostReader;
std::optional<deck::FeaturePass> hostFeatures;
// Arguments and results too large to pass directly.
std::vector<uint8_t> sharedBytes;
std::vector<float> sharedSamples;

}  // namespace

DECK_EXPORT(bytes) uint8_t* exportBytes(size_t count) {
  sharedBytes.resize(count);
  return sharedBytes.data();
}

DECK_EXPORT(samples) float* exportSamples(size_t count) {
  sharedSamples.resize(count);
  return sharedSamples.data();
}

// Takes the saved index in the shared bytes and leaves a new one there. Returns its size, or -1.
DECK_EXPORT(open) int exportOpen(double fileBytes) {
  auto opened = deck::openReader(hostFile.emplace(static_cast<int64_t>(fileBytes)), sharedBytes);
  hostReader = std::move(opened.reader);
  sharedBytes = std::move(opened.newIndex);
  return hostReader ? static_cast<int>(sharedBytes.size()) : -1;
}

DECK_EXPORT(format) const char* exportFormat() {
  return hostReader->format();
}

DECK_EXPORT(sampleRate) int exportSampleRate() {
  return hostReader->sampleRate();
}

DECK_EXPORT(frames) double exportFrames() {
  return static_cast<double>(hostReader->frames());
}

DECK_EXPORT(read) void exportRead(double firstFrame, int frames, float* planar) {
  hostReader->read(static_cast<int64_t>(firstFrame), frames, planar, planar + frames);
}

DECK_EXPORT(mixToStereo)
void exportMixToStereo(const float* interleaved, int channels, int frames, float* planar) {
  deck::mixToStereo(interleaved, channels, frames, planar, planar + frames);
}

DECK_EXPORT(startFeatures) void exportStartFeatures(double sampleRate) {
  hostFeatures.emplace(sampleRate);
}

DECK_EXPORT(feedFeatures) void exportFeedFeatures(const float* planar, int frames) {
  hostFeatures->feed(planar, planar + frames, frames);
}

DECK_EXPORT(finishFeatures) void exportFinishFeatures() {
  hostFeatures->finish();
}

// Leaves the features in the shared bytes and returns their size.
DECK_EXPORT(takeFeatures) size_t exportTakeFeatures() {
  sharedBytes = hostFeatures->take();
  return sharedBytes.size();
}
