#pragma once

#include <audioapi/libs/miniaudio/miniaudio.h>

// miniaudio's public decoder drops frames without saying so, which loses count of the position. The
// frame decoder under it is exported, but declared only where miniaudio is compiled. These are its
// declarations in the version that is checked below.
static_assert(MA_VERSION_MINOR == 11 && MA_VERSION_REVISION == 21);

#ifndef ma_dr_mp3_h
extern "C" {

struct ma_dr_mp3dec_frame_info {
  int frame_bytes, channels, hz, layer, bitrate_kbps;
};

struct ma_dr_mp3dec {
  float mdct_overlap[2][9 * 32], qmf_state[15 * 2 * 32];
  int reserv, free_format_bytes;
  ma_uint8 header[4], reserv_buf[511];
};

void ma_dr_mp3dec_init(ma_dr_mp3dec* decoder);
int ma_dr_mp3dec_decode_frame(ma_dr_mp3dec* decoder, const ma_uint8* frame, int frameBytes,
                              void* samples, ma_dr_mp3dec_frame_info* info);
}
#endif
