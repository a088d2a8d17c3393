// The calls that core.ts makes. Each wasm instance holds one engine.
#include <array>

#include "../core/Engine.h"

#define ENGINE_EXPORT(name) extern "C" __attribute__((export_name(#name)))

namespace {

constexpr int kOutputFrames = 128;

deck::Engine* engine;
// One buffer carries commands in, and reports and page requests out.
deck::Command message;
std::array<float, 2 * kOutputFrames> output;
std::array<deck::PageRequest, deck::PageCache::kSlots> requests;

}  // namespace

ENGINE_EXPORT(create) void engineCreate(double sampleRate) {
  engine = new deck::Engine(sampleRate);
}
ENGINE_EXPORT(message) double* engineMessage() {
  return message.data();
}
ENGINE_EXPORT(output) float* engineOutput() {
  return output.data();
}
ENGINE_EXPORT(outputFrames) int engineOutputFrames() {
  return kOutputFrames;
}
ENGINE_EXPORT(send) bool engineSend() {
  return engine->send(message);
}
ENGINE_EXPORT(update) void engineUpdate() {
  engine->update();
}
ENGINE_EXPORT(takeReport) bool engineTakeReport() {
  return engine->takeReport(message);
}
ENGINE_EXPORT(pageSamples) float* enginePageSamples(int slot) {
  return requests[slot].left;
}
ENGINE_EXPORT(finishPage) void engineFinishPage(int slot) {
  engine->finishPage(requests[slot]);
}

ENGINE_EXPORT(render) void engineRender(int frames) {
  engine->render(output.data(), output.data() + kOutputFrames, frames);
}

ENGINE_EXPORT(takePageRequest) bool engineTakePageRequest() {
  deck::PageRequest request;
  if (!engine->takePageRequest(request)) return false;
  requests[request.slot] = request;
  message = {static_cast<double>(request.sourceId), static_cast<double>(request.page),
             static_cast<double>(request.slot)};
  return true;
}
