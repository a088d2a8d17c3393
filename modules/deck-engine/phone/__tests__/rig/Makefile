# Builds the phone host inside react-native-audio-api's own sources, for Linux. ccache decides what
# is stale, by content, so run it with --always-make. Set by the caller:
#   LIBRARY  a copy of react-native-audio-api that prebuild has put the engine into
#   MODULES  node_modules
#   OUT      where to build

A := $(LIBRARY)/common/cpp/audioapi
REACT := $(MODULES)/react-native/ReactCommon

OURS := $(shell find $(A)/dsp/deck-engine -name '*.cpp')
PORTABLE := $(addprefix $(A)/dsp/deck-engine/,core/% decode/%)
RIG := $(abspath $(wildcard *.cpp))
# The library's code that shares threads with ours, which the sanitizers must see too.
GRAPH := $(addprefix $(A)/,core/AudioContext.cpp core/AudioNode.cpp core/BaseAudioContext.cpp \
  core/destinations/AudioDestinationNode.cpp core/utils/AudioGraphManager.cpp \
  events/AudioEventHandlerRegistry.cpp)
# The recorder is all platform code. Recorder.cpp stands in for it.
REST := $(filter-out $(OURS) $(GRAPH) %/AudioRecorderHostObject.cpp, \
  $(shell find $(A) -name '*.cpp' -o -name '*.c')) $(REACT)/jsi/jsi/jsi.cpp $(REACT)/jsc/JSCRuntime.cpp

INCLUDES := $(addprefix -isystem ,$(LIBRARY)/common/cpp $(REACT) $(REACT)/jsi $(REACT)/callinvoker \
  $(A)/external/include $(A)/external/include/opus $(A)/external/include/vorbis)
# The library leans on headers that libc++ happens to include, and these are libstdc++'s.
IMPLIED := $(addprefix -include ,algorithm atomic cmath condition_variable cstring functional \
  memory mutex optional thread variant)
FLAGS := $(INCLUDES) -isystem $(LIBRARY)/ios $(shell pkg-config --cflags javascriptcoregtk-4.1) \
  -pthread -ffp-contract=off -w
CXX = ccache g++ -std=c++20 $(if $(filter $(PORTABLE),$<),,$(IMPLIED))
LIBS := -pthread -ldl $(shell pkg-config --libs javascriptcoregtk-4.1 libavformat libavcodec \
  libavutil libswresample opusfile vorbisfile)

FLAGS_plain := -O2
FLAGS_address := -O1 -g1 -fsanitize=address,undefined,float-cast-overflow -fno-sanitize=vptr \
  -fno-sanitize-recover=all
FLAGS_thread := -O1 -g1 -fsanitize=thread -Wno-tsan

objects = $(patsubst %,$(OUT)/$(1)%.o,$(2))

library: $(call objects,rest,$(REST))

$(OUT)/rest/%.cpp.o: /%.cpp
	@mkdir -p $(@D)
	$(CXX) $(FLAGS) $(if $(findstring MiniaudioImplementation,$<),-O1) -c $< -o $@

$(OUT)/rest/%.c.o: /%.c
	@mkdir -p $(@D)
	ccache gcc $(FLAGS) -O2 -c $< -o $@

# For Sleepers.cpp.
WATCH := -Wl,--wrap=sem_wait,--wrap=sem_clockwait,--wrap=sem_trywait,--wrap=sem_post

define variant
$(OUT)/$(1)/%.cpp.o: /%.cpp
	@mkdir -p $$(@D)
	$$(CXX) $(FLAGS) $(FLAGS_$(1)) -c $$< -o $$@

$(1): $(call objects,$(1),$(OURS) $(RIG) $(GRAPH)) $(call objects,rest,$(REST))
	g++ $(FLAGS_$(1)) $(WATCH) $$^ $(LIBS) -o $(OUT)/rig-$(1)
endef
$(foreach name,plain address thread,$(eval $(call variant,$(name))))

# As phones build it: clang, libc++, worklets on, and the library's own FFmpeg headers.
PHONE_FLAGS := -std=c++20 -stdlib=libc++ -Wall -Wextra -Wshorten-64-to-32 -Werror -DNDEBUG \
  -DRN_AUDIO_API_ENABLE_WORKLETS=1 $(INCLUDES) -isystem $(A)/external/include_ffmpeg \
  -isystem $(MODULES)/react-native-worklets/Common/cpp -include OldLibcxx.h

$(OUT)/warnings/%.cpp.o: /%.cpp
	@mkdir -p $(@D)
	ccache clang++-16 $(PHONE_FLAGS) -c $< -o $@

warnings: $(call objects,warnings,$(OURS))
