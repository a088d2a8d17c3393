// A phone's native side on Linux: JSI, the audio library with the engine in it, and a sound device.
// It runs the JS files named on its command line. app/rig.ts describes what it offers them.
#include <audioapi/AudioAPIModuleInstaller.h>
#include <audioapi/HostObjects/utils/JsEnumParser.h>
#include <audioapi/dsp/deck-engine/core/Messages.h>
#include <audioapi/dsp/deck-engine/phone/OutputHold.h>
#include <audioapi/dsp/deck-engine/phone/readers/AudioFile.h>
#include <jsc/JSCRuntime.h>
#include <sys/prctl.h>

#include <csignal>
#include <fstream>
#include <future>
#include <iostream>
#include <sstream>
#include <thread>

#include "Device.h"
#include "EventLoop.h"
#include "RenderGuard.h"
#include "Sleepers.h"

namespace rig {
namespace {

namespace jsi = facebook::jsi;
using Args = const jsi::Value*;

template <typename Body>
void define(jsi::Runtime& runtime, const jsi::Object& object, const char* name, Body body) {
  const auto call = [body](jsi::Runtime&, const jsi::Value&, Args args, size_t) -> jsi::Value {
    if constexpr (std::is_void_v<decltype(body(args))>) {
      body(args);
      return {};
    } else {
      return body(args);
    }
  };
  const auto id = jsi::PropNameID::forAscii(runtime, name);
  object.setProperty(runtime, name, jsi::Function::createFromHostFunction(runtime, id, 0, call));
}

std::string text(jsi::Runtime& runtime, const jsi::Value& value) {
  return value.asString(runtime).utf8(runtime);
}

jsi::Value floatArray(jsi::Runtime& runtime, const std::vector<float>& samples) {
  jsi::Value array = runtime.global()
                         .getPropertyAsFunction(runtime, "Float32Array")
                         .callAsConstructor(runtime, static_cast<double>(samples.size()));
  const auto buffer = array.asObject(runtime).getPropertyAsObject(runtime, "buffer");
  if (!samples.empty()) {
    std::memcpy(buffer.getArrayBuffer(runtime).data(runtime), samples.data(), 4 * samples.size());
  }
  return array;
}

void playBlocks(Args args) {
  for (int block = 0; block < args[0].asNumber(); ++block) {
    Device::get().playBlock();
    waitForSleepers();
  }
}

audioapi::AudioEventPayload payloadOf(jsi::Runtime& runtime, const jsi::Object& body) {
  const auto field = [&](const char* name) { return body.getProperty(runtime, name); };
  if (field("value").isNumber()) return audioapi::DoubleValuePayload{field("value").asNumber()};
  if (field("reason").isString()) {
    return audioapi::StringPayload{"reason", text(runtime, field("reason"))};
  }
  if (!field("type").isString()) return audioapi::EmptyPayload{};
  return audioapi::InterruptionPayload{text(runtime, field("type")),
                                       field("shouldResume").asBool()};
}

void defineDevice(jsi::Runtime& runtime, const jsi::Object& rig, std::jthread& audioThread) {
  Device& device = Device::get();
  define(runtime, rig, "playBlocks", playBlocks);
  define(runtime, rig, "playFreely", [&](Args) {
    audioThread = std::jthread([&](std::stop_token stop) {
      while (!stop.stop_requested()) {
        device.playBlock();
        std::this_thread::sleep_for(std::chrono::microseconds(200));
      }
    });
  });
  define(runtime, rig, "takeHeard", [&](Args) {
    const std::scoped_lock lock(device.mutex);
    return floatArray(runtime, std::exchange(device.heard, {}));
  });
  define(runtime, rig, "refuseDevice", [&](Args args) { device.refusing = args[0].asBool(); });
  define(runtime, rig, "breakDevice", [&](Args) { device.running = false; });
  define(runtime, rig, "device", [&](Args) {
    jsi::Object state(runtime);
    state.setProperty(runtime, "running", device.running.load());
    state.setProperty(runtime, "starts", device.starts.load());
    state.setProperty(runtime, "sampleRate", device.sampleRate.load());
    return state;
  });
  define(runtime, rig, "violations", [](Args) { return RenderGuard::violations(); });
  define(runtime, rig, "violate", [](Args) {
    std::mutex mutex;
    const RenderGuard guard;
    const std::scoped_lock lock(mutex);
    void* volatile block = std::malloc(1);
    std::free(block);
  });
}

void defineFiles(jsi::Runtime& runtime, const jsi::Object& rig) {
  define(runtime, rig, "readPages", [&](Args args) {
    deck::AudioFile file(text(runtime, args[0]));
    if (file.error()) throw jsi::JSError(runtime, file.error());
    const jsi::Array pages = args[1].asObject(runtime).asArray(runtime);
    std::vector<float> samples(pages.size(runtime) * 2 * deck::kPageFrames);
    for (size_t index = 0; index < pages.size(runtime); ++index) {
      const auto page = static_cast<int64_t>(pages.getValueAtIndex(runtime, index).asNumber());
      float* left = &samples[index * 2 * deck::kPageFrames];
      file.reader().read(page * deck::kPageFrames, deck::kPageFrames, left,
                         left + deck::kPageFrames);
    }
    return floatArray(runtime, samples);
  });
  define(runtime, rig, "writeFile", [&](Args args) {
    auto bytes = args[1].asObject(runtime).getArrayBuffer(runtime);
    std::ofstream(text(runtime, args[0]), std::ios::binary)
        .write(reinterpret_cast<const char*>(bytes.data(runtime)), bytes.size(runtime));
  });
}

// Copies a host function into a runtime on another thread, as react-native-worklets does.
std::future<void> runOnUiThread(std::string source, jsi::HostFunctionType send) {
  return std::async(std::launch::async, [=] {
    const auto runtime = facebook::jsc::makeJSCRuntime();
    define(*runtime, runtime->global(), "playBlocks", playBlocks);
    const auto name = jsi::PropNameID::forAscii(*runtime, "send");
    runtime->global().setProperty(*runtime, name,
                                  jsi::Function::createFromHostFunction(*runtime, name, 0, send));
    try {
      runtime->evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source), "ui");
    } catch (const jsi::JSError& error) {
      // A JSError cannot outlive its runtime.
      throw std::runtime_error(error.what());
    }
  });
}

void run(int count, char** paths) {
  const auto owned = facebook::jsc::makeJSCRuntime();
  jsi::Runtime& runtime = *owned;
  const auto loop = std::make_shared<EventLoop>();
  const auto events = std::make_shared<audioapi::AudioEventHandlerRegistry>(&runtime, loop);
  std::jthread audioThread;
  std::future<void> uiThread;
  bool finished = false;

  const jsi::Object rig(runtime);
  runtime.global().setProperty(runtime, "rig", rig);
  defineDevice(runtime, rig, audioThread);
  defineFiles(runtime, rig);
  define(runtime, rig, "install", [&](Args) {
    audioapi::AudioAPIModuleInstaller::injectJSIBindings(&runtime, loop, events);
  });
  define(runtime, rig, "dispatch", [&](Args args) {
    events->dispatchEvent(audioapi::js_enum_parser::audioEventFromString(text(runtime, args[0])),
                          audioapi::kBroadcastListenerId,
                          payloadOf(runtime, args[1].asObject(runtime)));
  });
  define(runtime, rig, "breakStream",
         [&](Args) { deck::OutputHold::announceBrokenStream(*events); });
  define(runtime, rig, "startUiThread", [&](Args args) {
    const jsi::Function send = args[1].asObject(runtime).asFunction(runtime);
    if (!send.isHostFunction(runtime)) throw jsi::JSError(runtime, "Not a host function");
    uiThread = runOnUiThread(text(runtime, args[0]), send.getHostFunction(runtime));
  });
  define(runtime, rig, "joinUiThread", [&](Args) { uiThread.get(); });
  define(runtime, rig, "sleep", [](Args args) {
    std::this_thread::sleep_for(std::chrono::duration<double, std::milli>(args[0].asNumber()));
  });
  define(runtime, rig, "waitForSleepers", [](Args) { waitForSleepers(); });
  define(runtime, rig, "tasksRun", [&](Args) { return loop->tasksRun; });
  define(runtime, rig, "post", [&](Args args) {
    auto task = std::make_shared<jsi::Function>(args[0].asObject(runtime).asFunction(runtime));
    loop->invokeAsync([task](jsi::Runtime& caller) { task->call(caller); });
  });
  define(runtime, rig, "finish", [&](Args args) {
    std::cout << text(runtime, args[0]);
    finished = true;
  });

  try {
    for (int index = 1; index < count; ++index) {
      std::ostringstream source;
      source << std::ifstream(paths[index]).rdbuf();
      runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(source.str()), paths[index]);
    }
    while (!finished) loop->runNext(runtime);
  } catch (const std::exception& error) {
    std::cerr << error.what() << std::endl;
    std::_Exit(1);
  }
}

}  // namespace
}  // namespace rig

int main(int count, char** paths) {
  // A run that is interrupted must not leave this behind.
  prctl(PR_SET_PDEATHSIG, SIGKILL);
  rig::run(count, paths);
}
