#pragma once

namespace deck {

constexpr int kMostChannels = 8;

// WAV, FLAC, FFmpeg and WebCodecs give L R C LFE ...; libvorbis and libopusfile give L C R ... LFE.
enum class ChannelOrder { kWave, kVorbis };

// Turns interleaved frames of 1 to kMostChannels channels into stereo. Mono is doubled and stereo
// is untouched. Surround is folded down without its LFE, at a level that cannot clip.
void mixToStereo(const float* interleaved, int channels, int frames, float* left, float* right,
                 ChannelOrder order = ChannelOrder::kWave);

}  // namespace deck
