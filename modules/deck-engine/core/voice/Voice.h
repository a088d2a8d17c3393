#pragma once

#include "../dsp/Smoother.h"
#include "../dsp/Stereo.h"
#include "../effects/Equalizer.h"
#include "../effects/SweepFilter.h"
#include "Transport.h"

namespace deck {

// A file, and how it is set to sound.
struct Track {
  Source source;
  double rate = 1;
  double pitchSemitones = 0;
  Equalizer::GainsDb eqDb{};
  double filter = 0;
};

// One track's whole signal path: transport, EQ, filter and fader.
class Voice {
 public:
  Voice(double sampleRate, PageCache& cache, Resampler& resampler)
      : transport(sampleRate, cache, resampler),
        equalizer(sampleRate),
        filter(sampleRate),
        fader(sampleRate, kFaderGlideMs, 1) {}

  // Takes the track's settings at once, since nothing is sounding yet.
  void load(const Track& track, double startMs) {
    transport.load(track.source, startMs);
    glideTo(track);
    equalizer.reset();
    filter.reset();
    fader.jumpTo(1);
  }

  void glideTo(const Track& track) {
    transport.setRate(track.rate);
    transport.setPitch(track.pitchSemitones);
    equalizer.setGains(track.eqDb);
    filter.setPosition(track.filter);
  }

  void render(const Stereo& out) {
    transport.render(out);
    equalizer.process(out);
    filter.process(out);
    if (fader.restsAt(1)) return;
    for (int frame = 0; frame < out.frames; ++frame) out.scale(frame, fader.next());
  }

  Transport transport;
  Equalizer equalizer;
  SweepFilter filter;
  Smoother fader;

 private:
  static constexpr double kFaderGlideMs = 2;
};

}  // namespace deck
