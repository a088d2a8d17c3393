// Asks the app's own reader Worker for pages, as the audio thread does, to see each sample.
import type { Page } from '@playwright/test';

import type { AudioInfo } from '../../modules/deck-engine/src/host';
import { PAGE_FRAMES } from '../../modules/deck-engine/src/protocol';
import { engineUrl } from '../../modules/deck-engine/web/assets';
import type { FromReader, PageReply } from '../../modules/deck-engine/web/messages';
import type { Sound } from '../../scripts/lib/wav-file';
import { samplesOf } from './audio';

export interface PagedFile {
  info: AudioInfo;
  /** Asks for pages in this order, and joins them in it. `slowestMs` is the longest wait for one. */
  read(pages: number[]): Promise<Sound & { slowestMs: number }>;
  everyPage: number[];
}

/** Stores `bytes` and opens them. It rejects with the engine's error code. */
export async function openPaged(page: Page, bytes: Buffer): Promise<PagedFile> {
  await page.goto('/source-hash.txt');
  const line = await page.evaluateHandle(
    async ({ base64, workerUrl }) => {
      const root = await navigator.storage.getDirectory();
      const stream = await (await root.getFileHandle('paged', { create: true })).createWritable();
      await stream.write(Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)));
      await stream.close();

      const worker = new Worker(workerUrl, { type: 'module' });
      const { port1, port2 } = new MessageChannel();
      worker.postMessage({ call: 1, name: 'servePages', args: [port1] }, [port1]);
      worker.postMessage({ call: 2, name: 'openPages', args: [1, 'opfs:paged'] });
      const info = await new Promise((resolve, reject) => {
        worker.onmessage = ({ data }: MessageEvent<FromReader>) => {
          if (data.kind !== 'result') reject(new Error(data.code));
          else if (data.call === 2) resolve(data.value);
        };
      });
      return { worker, port: port2, info: info as AudioInfo };
    },
    { base64: bytes.toString('base64'), workerUrl: engineUrl('worker') },
  );
  const info = await line.evaluate((opened) => opened.info);

  const read: PagedFile['read'] = async (pages) => {
    const { sides, slowestMs } = await line.evaluate(async ({ port }, wanted) => {
      const sides = ['', ''];
      let slowestMs = 0;
      for (const page of wanted) {
        const askedMs = performance.now();
        port.postMessage({ sourceId: 1, page, slot: 0 });
        const { data } = await new Promise<MessageEvent<PageReply>>(
          (got) => (port.onmessage = got),
        );
        slowestMs = Math.max(slowestMs, performance.now() - askedMs);
        if (!data.samples) throw new Error(`Page ${page} was unreadable`);
        const text = Array.from(new Uint8Array(data.samples.buffer), (byte) =>
          String.fromCharCode(byte),
        ).join('');
        sides[0] += text.slice(0, text.length / 2);
        sides[1] += text.slice(text.length / 2);
      }
      return { sides: sides.map((side) => btoa(side)), slowestMs };
    }, pages);
    const [left = '', right = ''] = sides;
    return {
      sampleRate: info.sampleRate,
      left: samplesOf(left),
      right: samplesOf(right),
      slowestMs,
    };
  };

  return { info, read, everyPage: [...Array(Math.ceil(info.frames / PAGE_FRAMES)).keys()] };
}
