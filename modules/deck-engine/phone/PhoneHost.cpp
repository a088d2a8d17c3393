#include "PhoneHost.h"

#include <algorithm>
#include <utility>

namespace deck {
namespace {

namespace jsi = facebook::jsi;

JsListener::MakeValue audioInfoOf(const AudioReader& reader) {
  return [format = reader.format(), sampleRate = reader.sampleRate(),
          frames = static_cast<double>(reader.frames())](jsi::Runtime& runtime) {
    jsi::Object info(runtime);
    info.setProperty(runtime, "format", format);
    info.setProperty(runtime, "sampleRate", sampleRate);
    info.setProperty(runtime, "frames", frames);
    return jsi::Value(std::move(info));
  };
}

JsListener::MakeValue arrayBufferOf(std::vector<uint8_t> bytes) {
  return [bytes = std::move(bytes)](jsi::Runtime& runtime) {
    jsi::Value buffer = runtime.global()
                            .getPropertyAsFunction(runtime, "ArrayBuffer")
                            .callAsConstructor(runtime, static_cast<double>(bytes.size()));
    if (!bytes.empty()) {
      std::copy(bytes.begin(), bytes.end(),
                buffer.asObject(runtime).getArrayBuffer(runtime).data(runtime));
    }
    return buffer;
  };
}

jsi::Value nullValue(jsi::Runtime&) {
  return jsi::Value::null();
}

}  // namespace

PhoneHost::PhoneHost(std::shared_ptr<facebook::react::CallInvoker> invoker,
                     std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events)
    : listener_(std::move(invoker)), device_(driver_, std::move(events)) {}

void PhoneHost::openSource(double requestId, int32_t sourceId, std::string path) {
  sourceThread_.post([=, this] {
    openFile(requestId, path, [&](auto file) { sources_.add(sourceId, std::move(file)); });
  });
}

void PhoneHost::closeSource(int32_t sourceId) {
  sourceThread_.post([=, this] { sources_.remove(sourceId); });
}

void PhoneHost::probe(double requestId, std::string path) {
  inspectionThread_.post([=, this] { openFile(requestId, path, [](auto) {}); });
}

void PhoneHost::openFeatures(double requestId, int32_t runId, std::string path) {
  inspectionThread_.post([=, this] {
    openFile(requestId, path, [&](auto file) { featureRuns_.try_emplace(runId, std::move(file)); });
  });
}

void PhoneHost::nextFeatures(double requestId, int32_t runId) {
  inspectionThread_.post([=, this] {
    const auto found = featureRuns_.find(runId);
    if (found == featureRuns_.end()) return listener_.resolve(requestId, nullValue);
    std::optional<std::vector<uint8_t>> bytes = found->second.next();
    if (const char* error = found->second.error()) return listener_.reject(requestId, error);
    listener_.resolve(requestId, bytes ? arrayBufferOf(std::move(*bytes)) : nullValue);
  });
}

void PhoneHost::closeFeatures(int32_t runId) {
  inspectionThread_.post([=, this] { featureRuns_.erase(runId); });
}

void PhoneHost::openDevice(double requestId) {
  deviceThread_.post([=, this] {
    if (!device_.open()) return listener_.reject(requestId, "unavailable");
    listener_.resolve(requestId, nullValue);
  });
}

void PhoneHost::closeDevice(double requestId, bool runOut) {
  deviceThread_.post([=, this] {
    device_.close(runOut);
    listener_.resolve(requestId, nullValue);
  });
}

void PhoneHost::openFile(double requestId, const std::string& path,
                         const std::function<void(std::shared_ptr<AudioFile>)>& keep) {
  auto file = std::make_shared<AudioFile>(path);
  if (const char* error = file->error()) return listener_.reject(requestId, error);
  JsListener::MakeValue info = audioInfoOf(file->reader());
  keep(std::move(file));
  listener_.resolve(requestId, std::move(info));
}

}  // namespace deck
