import { createEmitter, type Emitter } from '../src/emitter';
import type { Activity, NativeHost } from './native-host';

/** Keeps the sound device open only while it is wanted, and closed while it must be. */
export interface Output {
  /** Holds the device open through silence, so that a touch is heard at once. */
  setReady(ready: boolean): void;
  /** Another app has the sound. The device stays closed until `allow`, or until new sound starts. */
  giveUp(): void;
  /** Resolves when nothing more can be heard of what is sounding, however long it goes on. */
  silence(): Promise<void>;
  allow(): void;
  onOpened: Emitter<[]>['on'];
  /** Sound was wanted and the system would not give the device. */
  onRefused: Emitter<[]>['on'];
}

export function createOutput(native: NativeHost): Output {
  const opened = createEmitter();
  const refused = createEmitter();
  let activity: Activity = 'idle';
  let ready = false;
  let open = false;
  let closedUntil: 'quiet' | 'asked' | null = null;

  function openDevice(): void {
    native.openDevice().then(opened.emit, () => {
      if (activity === 'sounding') refused.emit();
      void close('asked');
    });
  }

  function close(until: 'quiet' | 'asked'): Promise<void> {
    closedUntil = closedUntil === 'asked' ? 'asked' : until;
    open = false;
    return native.closeDevice(true);
  }

  function settle(): void {
    if (closedUntil === 'quiet' && activity !== 'sounding') closedUntil = null;
    const wanted = closedUntil === null && (ready || activity !== 'idle');
    if (wanted === open) return;
    open = wanted;
    if (open) openDevice();
    else void native.closeDevice(false);
  }

  native.onActivity((latest) => {
    activity = latest;
    if (activity === 'sounding' && closedUntil === 'asked') closedUntil = null;
    settle();
  });
  native.onStall(() => {
    if (open) openDevice();
  });

  return {
    setReady(latest) {
      ready = latest;
      settle();
    },
    giveUp: () => void close('asked'),
    silence: () => close('quiet').then(settle),
    allow() {
      closedUntil = null;
      settle();
    },
    onOpened: opened.on,
    onRefused: refused.on,
  };
}
