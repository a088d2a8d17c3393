#include "RenderGuard.h"

#include <dlfcn.h>
#include <pthread.h>

#include <atomic>
#include <cstddef>

namespace {

thread_local bool guarded = false;
std::atomic<int> violationCount{0};

}  // namespace

rig::RenderGuard::RenderGuard() {
  guarded = true;
}

rig::RenderGuard::~RenderGuard() {
  guarded = false;
}

int rig::RenderGuard::violations() {
  return violationCount;
}

#if !defined(__SANITIZE_ADDRESS__) && !defined(__SANITIZE_THREAD__)

#define GUARD(Result, name, parameters, arguments) \
  extern "C" Result __libc_##name parameters;      \
  extern "C" Result name parameters noexcept {     \
    if (guarded) ++violationCount;                 \
    return __libc_##name arguments;                \
  }

GUARD(void*, malloc, (size_t size), (size))
GUARD(void*, calloc, (size_t count, size_t size), (count, size))
GUARD(void*, realloc, (void* block, size_t size), (block, size))
GUARD(void*, memalign, (size_t alignment, size_t size), (alignment, size))
GUARD(void, free, (void* block), (block))

extern "C" void* aligned_alloc(size_t alignment, size_t size) noexcept {
  return memalign(alignment, size);
}

extern "C" int pthread_mutex_lock(pthread_mutex_t* mutex) noexcept {
  using Lock = int (*)(pthread_mutex_t*);
  static std::atomic<Lock> lock{nullptr};
  if (!lock) lock = reinterpret_cast<Lock>(dlsym(RTLD_NEXT, "pthread_mutex_lock"));
  if (guarded) ++violationCount;
  return lock.load()(mutex);
}

#endif
