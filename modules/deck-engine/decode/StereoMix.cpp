#include "StereoMix.h"

#include <array>

namespace deck {
namespace {

// One letter a channel: front Left and Right, Centre, surround left and right, and the unused LFE.
constexpr const char* kWaveSpeakers[kMostChannels] = {"C",     "LR",     "LRC",     "LRlr",
                                                      "LRClr", "LRC-lr", "LRC-Clr", "LRC-lrlr"};
constexpr const char* kVorbisSpeakers[kMostChannels] = {"C",     "LR",     "LCR",     "LRlr",
                                                        "LCRlr", "LCRlr-", "LCRlrC-", "LCRlrlr-"};

// ITU-R BS.775: the centre and the surrounds join a side 3 dB down.
float speakerGain(char speaker, char front, char surround) {
  constexpr float kHalfPower = 0.70710678f;
  if (speaker == front) return 1.0f;
  return speaker == surround || speaker == 'C' ? kHalfPower : 0.0f;
}

void mixOneSide(const float* interleaved, int channels, int frames, const char* speakers,
                char front, char surround, float* side) {
  std::array<float, kMostChannels> gains{};
  float total = 0.0f;
  for (int channel = 0; channel < channels; ++channel) {
    gains[channel] = speakerGain(speakers[channel], front, surround);
    total += gains[channel];
  }
  for (float& gain : gains) gain /= total;
  for (int frame = 0; frame < frames; ++frame, interleaved += channels) {
    float sum = 0.0f;
    for (int channel = 0; channel < channels; ++channel) {
      sum += gains[channel] * interleaved[channel];
    }
    side[frame] = sum;
  }
}

}  // namespace

void mixToStereo(const float* interleaved, int channels, int frames, float* left, float* right,
                 ChannelOrder order) {
  const char* speakers =
      (order == ChannelOrder::kWave ? kWaveSpeakers : kVorbisSpeakers)[channels - 1];
  mixOneSide(interleaved, channels, frames, speakers, 'L', 'l', left);
  mixOneSide(interleaved, channels, frames, speakers, 'R', 'r', right);
}

}  // namespace deck
