#pragma once

#include <algorithm>
#include <array>
#include <tuple>

#include "../dsp/Smoother.h"
#include "../dsp/Stereo.h"
#include "Bitcrush.h"
#include "Echo.h"
#include "Noise.h"
#include "Reverb.h"

namespace deck {

// Four effects on one wet/dry knob. Each fades by itself, so that changing over does not click.
class ColorEffects {
 public:
  explicit ColorEffects(double sampleRate)
      : slots_(sampleRate, sampleRate, sampleRate, sampleRate) {}

  // `kind` counts from 0 in the order of the slots below.
  void set(int kind, double wet) {
    int index = 0;
    forEachSlot([&](auto& slot) { slot.set(index++ == kind ? std::clamp(wet, 0.0, 1.0) : 0); });
  }

  void process(const Stereo& audio) {
    forEachSlot([&](auto& slot) { slot.process(audio); });
  }

 private:
  static constexpr double kGlideMs = 8;

  template <typename Effect>
  struct Slot {
    Slot(double sampleRate)
        : effect(sampleRate), wet(sampleRate, kGlideMs, 0), send(sampleRate, kGlideMs, 0) {}

    void set(double amount) {
      if (amount > 0 && wet.restsAt(0)) effect.clear();
      wet.glideTo(amount);
      send.glideTo(amount > 0 ? 1 : 0);
    }

    void process(const Stereo& audio) {
      if (wet.restsAt(0)) return;
      for (int index = 0; index < audio.frames; ++index) {
        std::array<float, 2> frame{audio.left[index], audio.right[index]};
        effect.process(frame, wet.next(), send.next());
        audio.left[index] = frame[0];
        audio.right[index] = frame[1];
      }
    }

    Effect effect;
    Smoother wet;
    // Fades in what goes into a delay line, or its first repeat would start with a click.
    Smoother send;
  };

  template <typename Visit>
  void forEachSlot(Visit&& visit) {
    std::apply([&](auto&... slot) { (visit(slot), ...); }, slots_);
  }

  std::tuple<Slot<Echo>, Slot<Reverb>, Slot<Noise>, Slot<Bitcrush>> slots_;
};

}  // namespace deck
