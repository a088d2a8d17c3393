#pragma once

// The decoders of miniaudio, compiled ahead of our own files. Phones link their audio library's
// copy.
#define MINIAUDIO_IMPLEMENTATION
#define MA_NO_DEVICE_IO
#define MA_NO_THREADING
#define MA_NO_ENCODING
#define MA_NO_GENERATION
#define MA_NO_ENGINE
#define MA_NO_NODE_GRAPH
#define MA_NO_RESOURCE_MANAGER
#define MA_NO_RUNTIME_LINKING
#define MA_NO_WAV
#include <audioapi/libs/miniaudio/miniaudio.h>
