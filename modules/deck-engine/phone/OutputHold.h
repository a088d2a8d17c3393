#pragma once

#include <audioapi/events/IAudioEventHandlerRegistry.h>

#include <atomic>

namespace deck {

// When headphones leave, the audio library restarts the sound on the speaker without waiting for
// JS. This keeps the output silent from that moment until JS has decided whether to pause. It is
// static because the config plugin calls it from inside the library.
class OutputHold {
 public:
  // Sees each system event on its way to JS, and holds once for each route change that may be a
  // loss. route-changes.ts releases once for each of the same reasons.
  static void notice(audioapi::AudioEvent event, const audioapi::AudioEventPayload& payload);
  // Android has no route event, only a stream that breaks and is reopened. This makes it one.
  static void announceBrokenStream(audioapi::IAudioEventHandlerRegistry& events);

  static void release();
  // For a new JS runtime, which knows nothing of earlier holds.
  static void releaseAll() { holds_ = 0; }
  static bool isHeld() { return holds_ > 0; }

 private:
  static inline std::atomic<int> holds_{0};
};

}  // namespace deck
