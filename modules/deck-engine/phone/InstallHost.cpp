#include "InstallHost.h"

#include <algorithm>
#include <cmath>
#include <string>
#include <utility>

#include "OutputHold.h"
#include "PhoneHost.h"

namespace deck {
namespace {

namespace jsi = facebook::jsi;

// The arguments of one call from JS. Asking for a wrong or absent one throws into JS.
class Arguments {
 public:
  Arguments(jsi::Runtime& runtime, const jsi::Value* values, size_t count)
      : runtime_(runtime), values_(values), count_(count) {}

  double number(size_t index) const { return at(index).asNumber(); }
  int32_t id(size_t index) const { return static_cast<int32_t>(number(index)); }
  bool flag(size_t index) const { return at(index).asBool(); }
  std::string text(size_t index) const { return at(index).asString(runtime_).utf8(runtime_); }

  Command command(size_t index) const {
    const jsi::Array numbers = at(index).asObject(runtime_).asArray(runtime_);
    Command command{};
    const size_t length = std::min(numbers.size(runtime_), command.size());
    for (size_t place = 0; place < length; ++place) {
      // As in a Float64Array. The core drops such a command, where throwing would end a gesture.
      const jsi::Value value = numbers.getValueAtIndex(runtime_, place);
      command[place] = value.isNumber() ? value.getNumber() : NAN;
    }
    return command;
  }

 private:
  const jsi::Value& at(size_t index) const {
    if (index >= count_) throw jsi::JSError(runtime_, "deckHost: an argument is missing");
    return values_[index];
  }

  jsi::Runtime& runtime_;
  const jsi::Value* values_;
  const size_t count_;
};

}  // namespace

void installHost(jsi::Runtime& runtime, std::shared_ptr<facebook::react::CallInvoker> invoker,
                 std::shared_ptr<audioapi::IAudioEventHandlerRegistry> events) {
  OutputHold::releaseAll();
  const auto owned = std::make_shared<PhoneHost>(std::move(invoker), std::move(events));
  jsi::Object object(runtime);
  object.setNativeState(runtime, owned);

  // A function holds nothing of this runtime, so worklets can copy it into the UI runtime. It
  // does not keep the host alive, or a reload would leave the old one playing.
  const auto define = [&](const char* name, void (*call)(PhoneHost&, const Arguments&)) {
    const auto function = [weak = std::weak_ptr(owned), call](
                              jsi::Runtime& caller, const jsi::Value&, const jsi::Value* values,
                              size_t count) {
      if (const auto host = weak.lock()) call(*host, Arguments(caller, values, count));
      return jsi::Value::undefined();
    };
    object.setProperty(runtime, name,
                       jsi::Function::createFromHostFunction(
                           runtime, jsi::PropNameID::forAscii(runtime, name), 0, function));
  };

  define("send", [](auto& host, auto& args) { host.send(args.command(0)); });
  define("openSource",
         [](auto& host, auto& args) { host.openSource(args.number(0), args.id(1), args.text(2)); });
  define("closeSource", [](auto& host, auto& args) { host.closeSource(args.id(0)); });
  define("probe", [](auto& host, auto& args) { host.probe(args.number(0), args.text(1)); });
  define("openFeatures", [](auto& host, auto& args) {
    host.openFeatures(args.number(0), args.id(1), args.text(2));
  });
  define("nextFeatures",
         [](auto& host, auto& args) { host.nextFeatures(args.number(0), args.id(1)); });
  define("closeFeatures", [](auto& host, auto& args) { host.closeFeatures(args.id(0)); });
  define("openDevice", [](auto& host, auto& args) { host.openDevice(args.number(0)); });
  define("closeDevice",
         [](auto& host, auto& args) { host.closeDevice(args.number(0), args.flag(1)); });
  define("releaseOutput", [](auto&, auto&) { OutputHold::release(); });

  runtime.global().setProperty(runtime, "deckHost", object);
}

}  // namespace deck
