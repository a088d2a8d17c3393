// The linker sends semaphore calls through here, so that tests can wait for the host to finish its
// work with no guess at how long that takes, and with no hook in the host.
#include "Sleepers.h"

#include <semaphore.h>

#include <atomic>
#include <chrono>
#include <thread>

namespace {

constexpr int kThreadsThatSleep = 2;
// Waits begun, less the posts that end them.
std::atomic<int> sleepers{0};

int uncountIfFailed(int result) {
  if (result != 0) --sleepers;
  return result;
}

}  // namespace

extern "C" {
int __real_sem_wait(sem_t*);
int __real_sem_clockwait(sem_t*, clockid_t, const timespec*);
int __real_sem_trywait(sem_t*);
int __real_sem_post(sem_t*);

int __wrap_sem_wait(sem_t* semaphore) {
  ++sleepers;
  return uncountIfFailed(__real_sem_wait(semaphore));
}

int __wrap_sem_clockwait(sem_t* semaphore, clockid_t clock, const timespec* until) {
  ++sleepers;
  return uncountIfFailed(__real_sem_clockwait(semaphore, clock, until));
}

int __wrap_sem_trywait(sem_t* semaphore) {
  const int result = __real_sem_trywait(semaphore);
  if (result == 0) ++sleepers;
  return result;
}

int __wrap_sem_post(sem_t* semaphore) {
  --sleepers;
  return __real_sem_post(semaphore);
}
}

void rig::waitForSleepers() {
  while (sleepers != kThreadsThatSleep) std::this_thread::sleep_for(std::chrono::microseconds(20));
}
