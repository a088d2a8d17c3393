#pragma once

namespace rig {

// While one exists, its thread's allocations and locks are counted. The sanitizers replace the same
// functions, so their builds count nothing.
class RenderGuard {
 public:
  RenderGuard();
  ~RenderGuard();

  static int violations();
};

}  // namespace rig
