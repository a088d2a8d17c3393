import { engineUrl, fetchBytes } from './assets';
import {
  PROCESSOR_NAME,
  type FromWorklet,
  type ProcessorOptions,
  type ToWorklet,
} from './messages';

/** Browsers differ in which of these lets a page make sound. */
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown', 'click'];
/** An output stamp older than this is left over from before the device stopped. */
const STALE_STAMP_MS = 250;

export interface Output {
  post(message: ToWorklet): void;
  /** Starts the device if it has stopped and the browser allows it. */
  wake(): void;
}

interface OutputListeners {
  onReport: (report: Float64Array, heardAtMs: number) => void;
  onFailure: () => void;
}

function heardAtMs(context: AudioContext, contextSeconds: number): number {
  const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
  const nowMs = performance.now();
  if (context.state !== 'running' || nowMs - performanceTime > STALE_STAMP_MS) return nowMs;
  return performanceTime + 1000 * (contextSeconds - contextTime);
}

/** Starts the core in an AudioWorklet, at the device's own sample rate. */
export async function openOutput({ onReport, onFailure }: OutputListeners): Promise<Output> {
  const context = new AudioContext({ latencyHint: 'interactive' });
  const wake = (): void => {
    if (context.state !== 'running') context.resume().catch(onFailure);
  };
  for (const gesture of GESTURES) window.addEventListener(gesture, wake, { capture: true });

  const [core] = await Promise.all([
    fetchBytes(engineUrl('core')),
    context.audioWorklet.addModule(engineUrl('worklet')),
  ]);
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { core } satisfies ProcessorOptions,
  });
  await new Promise<void>((resolve, reject) => {
    node.onprocessorerror = reject;
    node.port.onmessage = ({ data }: MessageEvent<FromWorklet>) => {
      if (data === 'ready') resolve();
      else onReport(data.report, heardAtMs(context, data.contextSeconds));
    };
  });
  node.onprocessorerror = onFailure;
  node.connect(context.destination);

  return {
    post: (message) => node.port.postMessage(message, Array.isArray(message) ? [] : [message]),
    wake,
  };
}
