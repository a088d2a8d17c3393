#include "Device.h"

#include <audioapi/core/utils/CurrentRenderScope.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>

#include "RenderGuard.h"

namespace rig {

Device& Device::get() {
  static Device device;
  return device;
}

void Device::playBlock() {
  const std::scoped_lock lock(mutex);
  heard.resize(heard.size() + 2 * kBlockFrames);
  const RenderGuard guard;
  if (running) render(&heard.back() + 1 - 2 * kBlockFrames);
}

}  // namespace rig

namespace audioapi {

using rig::Device;

IOSAudioPlayer::IOSAudioPlayer(
    const std::function<void(std::shared_ptr<DSPAudioBuffer>, int)>& renderAudio, float sampleRate,
    int channelCount, std::atomic<uint32_t>& currentRenders)
    : audioBuffer_(
          std::make_shared<DSPAudioBuffer>(Device::kBlockFrames, channelCount, sampleRate)),
      renderAudio_(renderAudio),
      currentRenders_(currentRenders),
      channelCount_(channelCount),
      pendingSaved_(Device::kBlockFrames, channelCount, sampleRate) {}

IOSAudioPlayer::~IOSAudioPlayer() = default;

bool IOSAudioPlayer::start() {
  Device& device = Device::get();
  if (device.refusing) return false;
  const std::scoped_lock lock(device.mutex);
  device.render = [this](float* interleaved) {
    const CurrentRenderScope scope(currentRenders_);
    renderAudio_(audioBuffer_, Device::kBlockFrames);
    audioBuffer_->interleaveTo(interleaved, Device::kBlockFrames);
  };
  device.sampleRate = static_cast<int>(audioBuffer_->getSampleRate());
  device.running = true;
  ++device.starts;
  return true;
}

void IOSAudioPlayer::stop() {
  const std::scoped_lock lock(Device::get().mutex);
  Device::get().running = false;
}

bool IOSAudioPlayer::resume() {
  return start();
}

void IOSAudioPlayer::suspend() {
  stop();
}

void IOSAudioPlayer::cleanup() {
  stop();
}

bool IOSAudioPlayer::isRunning() const {
  return Device::get().running;
}

}  // namespace audioapi
