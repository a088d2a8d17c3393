/** What rig/main.cpp offers. */
interface Rig {
  /** Runs the audio library's installer, as its native module does. */
  install(): void;
  /** Sends a system event through the library, by its name in JS. */
  dispatch(name: string, body: object): void;
  /** What the config plugin makes Android do when its stream breaks. */
  breakStream(): void;

  /** Plays blocks of 128 frames, letting the host fetch the wanted pages after each. */
  playBlocks(count: number): void;
  /** From now on another thread plays blocks without waiting for anything. */
  playFreely(): void;
  /** All that was played since the last call, interleaved. */
  takeHeard(): Float32Array;
  device(): { running: boolean; starts: number; sampleRate: number };
  refuseDevice(refusing: boolean): void;
  /** The device stops, and tells nobody. */
  breakDevice(): void;
  /** How many allocations and locks there have been in the render call. */
  violations(): number;
  /** Allocates, frees and locks as if in the render call. */
  violate(): void;

  /** Each page is its left channel and then its right. */
  readPages(path: string, pages: number[]): Float32Array;
  writeFile(path: string, bytes: ArrayBufferLike): void;

  /** Runs `source` in a second runtime on another thread, with `send` and `playBlocks` as globals. */
  startUiThread(source: string, send: unknown): void;
  /** Blocks this thread until that has ended. */
  joinUiThread(): void;

  sleep(ms: number): void;
  waitForSleepers(): void;
  post(task: () => void): void;
  tasksRun(): number;
  /** Prints the text and exits. */
  finish(text: string): void;
}

export interface PhoneOptions {
  os: 'ios' | 'android';
  /** How much of the native side the build has. */
  linked: 'engine' | 'library only' | 'nothing';
}

export const { rig, options } = globalThis as unknown as { rig: Rig; options: PhoneOptions };
