import { EngineError } from '../src/engine-error';
import { engineUrl } from './assets';
import type { FromReader, ReaderCalls, ToReader } from './messages';

export type ReaderClient = <Name extends keyof ReaderCalls>(
  name: Name,
  ...args: Parameters<ReaderCalls[Name]>
) => ReturnType<ReaderCalls[Name]>;

interface Waiting {
  resolve: (value: unknown) => void;
  reject: (error: EngineError) => void;
}

/** Calls a reader Worker, which starts with the first call. Every call settles, even if it dies. */
export function createReaderClient(
  onFailure?: (error: EngineError, sourceId: number | null) => void,
): ReaderClient {
  const waiting = new Map<number, Waiting>();
  let worker: Worker | null = null;
  let lastCall = 0;

  function receive({ data }: MessageEvent<FromReader>): void {
    if (data.kind === 'unreadable') return onFailure?.(new EngineError(data.code), data.sourceId);
    if (data.kind === 'result') waiting.get(data.call)?.resolve(data.value);
    else waiting.get(data.call)?.reject(new EngineError(data.code));
    waiting.delete(data.call);
  }

  function fail(): void {
    const error = new EngineError('unavailable');
    worker?.terminate();
    worker = null;
    waiting.forEach(({ reject }) => reject(error));
    waiting.clear();
    onFailure?.(error, null);
  }

  function start(): Worker {
    const started = new Worker(engineUrl('worker'), { type: 'module' });
    started.onmessage = receive;
    started.onerror = fail;
    return started;
  }

  return (name, ...args) =>
    new Promise<unknown>((resolve, reject) => {
      const message: ToReader = { call: ++lastCall, name, args };
      const lines = message.args.filter((arg) => arg instanceof MessagePort);
      waiting.set(message.call, { resolve, reject });
      (worker ??= start()).postMessage(message, lines);
    }) as ReturnType<ReaderCalls[typeof name]>;
}
