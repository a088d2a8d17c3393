#include "OutputHold.h"

#include <variant>

namespace deck {

void OutputHold::notice(audioapi::AudioEvent event, const audioapi::AudioEventPayload& payload) {
  const auto* change = std::get_if<audioapi::StringPayload>(&payload);
  if (event != audioapi::AudioEvent::ROUTE_CHANGE || change == nullptr) return;
  if (change->reason == "OldDeviceUnavailable" || change->reason == "Unknown") ++holds_;
}

void OutputHold::announceBrokenStream(audioapi::IAudioEventHandlerRegistry& events) {
  events.dispatchEvent(audioapi::AudioEvent::ROUTE_CHANGE, audioapi::kBroadcastListenerId,
                       audioapi::StringPayload{.name = "reason", .reason = "Unknown"});
}

void OutputHold::release() {
  // Only the JS thread releases, so the count cannot fall between the test and the step.
  if (holds_ > 0) --holds_;
}

}  // namespace deck
