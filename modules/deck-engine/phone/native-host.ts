import { createEmitter, type Emitter } from '../src/emitter';
import { EngineError, type EngineErrorCode } from '../src/engine-error';
import type { AudioInfo } from '../src/host';

/** Quiet follows sounding, and becomes idle when it has lasted long enough to release the device. */
export type Activity = 'sounding' | 'quiet' | 'idle';

/** The global that InstallHost.cpp makes. A `requestId` is answered through the listener. */
export interface NativeBindings {
  send: (command: number[]) => void;
  openSource(requestId: number, sourceId: number, path: string): void;
  closeSource(sourceId: number): void;
  probe(requestId: number, path: string): void;
  openFeatures(requestId: number, runId: number, path: string): void;
  nextFeatures(requestId: number, runId: number): void;
  closeFeatures(runId: number): void;
  openDevice(requestId: number): void;
  closeDevice(requestId: number, runOut: boolean): void;
  releaseOutput(): void;
  /** Set by JS, and called by JsListener.cpp. */
  listener?: {
    onReport(report: number[], heardInMs: number): void;
    onActivity(activity: Activity): void;
    onStall(): void;
    onSourceFailed(sourceId: number): void;
    onResolved(requestId: number, value: unknown): void;
    onRejected(requestId: number, code: EngineErrorCode): void;
  };
}

/** The same, with promises and events. */
export interface NativeHost {
  send: NativeBindings['send'];
  openSource: (sourceId: number, uri: string) => Promise<AudioInfo>;
  closeSource: (sourceId: number) => void;
  probe: (uri: string) => Promise<AudioInfo>;
  openFeatures: (runId: number, uri: string) => Promise<AudioInfo>;
  nextFeatures: (runId: number) => Promise<ArrayBuffer | null>;
  closeFeatures: (runId: number) => void;
  /** Also restarts a device that has stalled. */
  openDevice: () => Promise<void>;
  /** With `runOut`, what is sounding goes on unheard until it ends. Without, it waits. */
  closeDevice: (runOut: boolean) => Promise<void>;
  /** Ends one hold of the output: see OutputHold.h. */
  releaseOutput: () => void;
  onReport: Emitter<[report: number[], heardAtMs: number]>['on'];
  onActivity: Emitter<[Activity]>['on'];
  /** The open device has stopped asking for sound. */
  onStall: Emitter<[]>['on'];
  onSourceFailed: Emitter<[sourceId: number]>['on'];
}

export const pathOf = (fileUri: string): string =>
  decodeURIComponent(fileUri.replace(/^file:\/\//, ''));

export function createNativeHost(bindings: NativeBindings): NativeHost {
  const reports = createEmitter<[number[], number]>();
  const activity = createEmitter<[Activity]>();
  const stalls = createEmitter();
  const failedSources = createEmitter<[number]>();
  const waiting = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
  let lastRequestId = 0;

  function ask<Value>(start: (requestId: number) => void): Promise<Value> {
    return new Promise((resolve, reject) => {
      start(++lastRequestId);
      waiting.set(lastRequestId, { resolve, reject });
    });
  }

  bindings.listener = {
    onReport: (report, heardInMs) => reports.emit(report, performance.now() + heardInMs),
    onActivity: activity.emit,
    onStall: stalls.emit,
    onSourceFailed: failedSources.emit,
    onResolved(requestId, value) {
      waiting.get(requestId)?.resolve(value);
      waiting.delete(requestId);
    },
    onRejected(requestId, code) {
      waiting.get(requestId)?.reject(new EngineError(code));
      waiting.delete(requestId);
    },
  };

  return {
    // The host function itself, which is what lets worklets call it on the UI thread.
    send: bindings.send,
    openSource: (sourceId, uri) => ask((id) => bindings.openSource(id, sourceId, pathOf(uri))),
    closeSource: (sourceId) => bindings.closeSource(sourceId),
    probe: (uri) => ask((id) => bindings.probe(id, pathOf(uri))),
    openFeatures: (runId, uri) => ask((id) => bindings.openFeatures(id, runId, pathOf(uri))),
    nextFeatures: (runId) => ask((id) => bindings.nextFeatures(id, runId)),
    closeFeatures: (runId) => bindings.closeFeatures(runId),
    openDevice: () => ask((id) => bindings.openDevice(id)),
    closeDevice: (runOut) => ask((id) => bindings.closeDevice(id, runOut)),
    releaseOutput: () => bindings.releaseOutput(),
    onReport: reports.on,
    onActivity: activity.on,
    onStall: stalls.on,
    onSourceFailed: failedSources.on,
  };
}
