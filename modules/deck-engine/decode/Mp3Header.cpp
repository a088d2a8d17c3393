#include "Mp3Header.h"

namespace deck {

std::optional<Mp3Header> Mp3Header::parse(uint32_t bits) {
  static constexpr int kLayer3Kbps[] = {0,   32,  40,  48,  56,  64,  80, 96,
                                        112, 128, 160, 192, 224, 256, 320};
  static constexpr int kLayer2Kbps[] = {0,   32,  48,  56,  64,  80,  96, 112,
                                        128, 160, 192, 224, 256, 320, 384};
  static constexpr int kLowRateKbps[] = {0,  8,  16, 24,  32,  40,  48, 56,
                                         64, 80, 96, 112, 128, 144, 160};
  static constexpr int kMpeg1SampleRates[] = {44100, 48000, 32000};
  enum Version { kMpeg25, kNoVersion, kMpeg2, kMpeg1 };
  enum Layer { kLayer3 = 1, kLayer2 = 2 };

  const int version = bits >> 19 & 3;
  const int layer = bits >> 17 & 3;
  const int bitrateIndex = bits >> 12 & 15;
  const int rateIndex = bits >> 10 & 3;
  const bool knownLayer = layer == kLayer3 || (layer == kLayer2 && version != kMpeg25);
  if (bits >> 21 != 0x7FF || version == kNoVersion || !knownLayer || bitrateIndex == 0 ||
      bitrateIndex == 15 || rateIndex == 3) {
    return std::nullopt;
  }

  const bool mpeg1 = version == kMpeg1;
  const bool mono = (bits >> 6 & 3) == 3;
  const int padding = bits >> 9 & 1;
  const int kbps = (!mpeg1             ? kLowRateKbps
                    : layer == kLayer3 ? kLayer3Kbps
                                       : kLayer2Kbps)[bitrateIndex];
  const int sampleRate = kMpeg1SampleRates[rateIndex] / (mpeg1 ? 1 : version == kMpeg2 ? 2 : 4);
  const int samples = mpeg1 || layer == kLayer2 ? 1152 : 576;
  return Mp3Header{
      .streamKind = bits & 0x001E0C00,
      .sampleRate = sampleRate,
      .samples = samples,
      .frameBytes = samples * kbps * 125 / sampleRate + padding,
      .sideInfoBytes = mpeg1 ? (mono ? 17 : 32) : (mono ? 9 : 17),
  };
}

}  // namespace deck
