#pragma once

#include <ReactCommon/CallInvoker.h>
#include <jsi/jsi.h>

#include <cstdint>
#include <functional>
#include <memory>
#include <utility>

#include "../core/Messages.h"

namespace deck {

// Quiet follows sounding, and becomes idle when it has lasted long enough to release the device.
enum class Activity { kSounding, kQuiet, kIdle };

// Calls `deckHost.listener` of native-host.ts from any thread, in order and with no JS timer. It
// holds no JS value, so it may outlive the runtime.
class JsListener {
 public:
  using MakeValue = std::function<facebook::jsi::Value(facebook::jsi::Runtime&)>;

  explicit JsListener(std::shared_ptr<facebook::react::CallInvoker> invoker)
      : invoker_(std::move(invoker)) {}

  void report(const Report& report, double heardAtMs) const;
  void activityChanged(Activity activity) const;
  void deviceStalled() const;
  void sourceFailed(int32_t sourceId) const;
  void resolve(double requestId, MakeValue makeValue) const;
  // `code` is an EngineErrorCode, as a literal.
  void reject(double requestId, const char* code) const;

 private:
  using Call = std::function<void(facebook::jsi::Runtime&, const facebook::jsi::Function&)>;

  void post(const char* name, Call call) const;

  const std::shared_ptr<facebook::react::CallInvoker> invoker_;
};

}  // namespace deck
