#pragma once

#include <ReactCommon/CallInvoker.h>

#include <condition_variable>
#include <cstdlib>
#include <deque>
#include <mutex>

namespace rig {

// The JS thread's queue. It has no timers, as on an Android phone whose screen is locked.
class EventLoop : public facebook::react::CallInvoker {
 public:
  void invokeAsync(facebook::react::CallFunc&& task) noexcept override {
    const std::scoped_lock lock(mutex_);
    tasks_.push_back(std::move(task));
    posted_.notify_one();
  }

  void invokeSync(facebook::react::CallFunc&&) override { std::abort(); }

  void runNext(facebook::jsi::Runtime& runtime) {
    std::unique_lock lock(mutex_);
    posted_.wait(lock, [this] { return !tasks_.empty(); });
    const facebook::react::CallFunc task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    ++tasksRun;
    task(runtime);
  }

  int tasksRun = 0;

 private:
  std::mutex mutex_;
  std::condition_variable posted_;
  std::deque<facebook::react::CallFunc> tasks_;
};

}  // namespace rig
