// The library's installer refers to its recorder, which exists only on phones and is never used.
#include <audioapi/HostObjects/inputs/AudioRecorderHostObject.h>

namespace audioapi {

AudioRecorderHostObject::AudioRecorderHostObject(const std::shared_ptr<AudioEventHandlerRegistry>&,
                                                 jsi::Runtime*,
                                                 const std::shared_ptr<react::CallInvoker>&) {}

AudioRecorderHostObject::~AudioRecorderHostObject() = default;

}  // namespace audioapi
