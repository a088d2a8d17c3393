#pragma once

#include <ReactCommon/CallInvoker.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>
#include <jsi/jsi.h>

#include <memory>

namespace deck {

// Gives JS the global `deckHost` that native-host.ts describes. The config plugin adds the call to
// the audio library's installer. The host lives as long as that runtime.
void installHost(facebook::jsi::Runtime& runtime,
                 std::shared_ptr<facebook::react::CallInvoker> invoker,
                 std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events);

}  // namespace deck
