#pragma once

namespace rig {

// Returns when the engine's thread and the library's event thread have nothing left to do.
void waitForSleepers();

}  // namespace rig
