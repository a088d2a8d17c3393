#pragma once

#include <atomic>
#include <functional>
#include <mutex>
#include <vector>

namespace rig {

// The sound hardware. The audio library reaches it through IOSAudioPlayer, whose body is ours.
struct Device {
  static constexpr int kBlockFrames = 128;
  static Device& get();

  // Plays one block, which is silence while nothing has the device.
  void playBlock();

  std::mutex mutex;
  // Set while the device runs. It fills one block, interleaved.
  std::function<void(float*)> render;
  std::vector<float> heard;
  std::atomic<bool> running{false};
  std::atomic<bool> refusing{false};
  std::atomic<int> starts{0};
  std::atomic<int> sampleRate{0};
};

}  // namespace rig
