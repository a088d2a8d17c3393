#include "JsListener.h"

#include "FrameClock.h"

namespace deck {

namespace jsi = facebook::jsi;

void JsListener::report(const Report& report, double heardAtMs) const {
  post("onReport", [report, heardAtMs](jsi::Runtime& runtime, const jsi::Function& handler) {
    jsi::Array numbers(runtime, report.size());
    for (size_t index = 0; index < report.size(); ++index) {
      numbers.setValueAtIndex(runtime, index, report[index]);
    }
    // Relative to this moment, since performance.now() has a zero of its own.
    handler.call(runtime, numbers, heardAtMs - FrameClock::nowMs());
  });
}

void JsListener::activityChanged(Activity activity) const {
  const char* name = activity == Activity::kSounding ? "sounding"
                     : activity == Activity::kQuiet  ? "quiet"
                                                     : "idle";
  post("onActivity", [name](jsi::Runtime& runtime, const jsi::Function& handler) {
    handler.call(runtime, name);
  });
}

void JsListener::deviceStalled() const {
  post("onStall",
       [](jsi::Runtime& runtime, const jsi::Function& handler) { handler.call(runtime); });
}

void JsListener::sourceFailed(int32_t sourceId) const {
  post("onSourceFailed", [sourceId](jsi::Runtime& runtime, const jsi::Function& handler) {
    handler.call(runtime, sourceId);
  });
}

void JsListener::resolve(double requestId, MakeValue makeValue) const {
  post("onResolved", [requestId, makeValue = std::move(makeValue)](jsi::Runtime& runtime,
                                                                   const jsi::Function& handler) {
    handler.call(runtime, requestId, makeValue(runtime));
  });
}

void JsListener::reject(double requestId, const char* code) const {
  post("onRejected", [requestId, code](jsi::Runtime& runtime, const jsi::Function& handler) {
    handler.call(runtime, requestId, code);
  });
}

void JsListener::post(const char* name, Call call) const {
  invoker_->invokeAsync([name, call = std::move(call)](jsi::Runtime& runtime) {
    const jsi::Object listener = runtime.global()
                                     .getPropertyAsObject(runtime, "deckHost")
                                     .getPropertyAsObject(runtime, "listener");
    call(runtime, listener.getPropertyAsFunction(runtime, name));
  });
}

}  // namespace deck
