#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>

namespace deck {

// Runs tasks one after another, in the order given. Those still waiting when it is destroyed are
// dropped.
class WorkerThread {
 public:
  WorkerThread();
  ~WorkerThread();

  void post(std::function<void()> task);

 private:
  void run();

  std::mutex mutex_;
  std::condition_variable changed_;
  std::deque<std::function<void()>> tasks_;
  bool stopping_ = false;
  std::thread thread_;
};

}  // namespace deck
