// Runs in the page before the app. Whatever is connected to the speakers is also connected to a
// recorder, so tests hear the real output and the app needs no hook for them.
(() => {
  const CHUNK_FRAMES = 512;
  const RECORDER = `registerProcessor('output-tap', class extends AudioWorkletProcessor {
    filled = 0;
    samples = new Float32Array(2 * ${CHUNK_FRAMES});
    process([[left = [], right = left]]) {
      this.samples.set(left, this.filled);
      this.samples.set(right, ${CHUNK_FRAMES} + this.filled);
      this.filled += 128;
      if (this.filled === ${CHUNK_FRAMES}) {
        this.port.postMessage({ samples: this.samples, frame: currentFrame + 128 - this.filled });
        this.samples.fill(0);
        this.filled = 0;
      }
      return true;
    }
  });`;

  const listeners = new Set();
  const recordings = new Map();
  let context = null;
  let lastId = 0;

  const connect = AudioNode.prototype.connect;
  async function tap(node) {
    const url = URL.createObjectURL(new Blob([RECORDER], { type: 'text/javascript' }));
    await node.context.audioWorklet.addModule(url);
    const recorder = new AudioWorkletNode(node.context, 'output-tap', { numberOfOutputs: 0 });
    recorder.port.onmessage = ({ data }) => listeners.forEach((listener) => listener(data));
    connect.call(node, recorder);
    context = node.context;
  }
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode && this.context instanceof AudioContext) tap(this);
    return connect.call(this, target, ...rest);
  };

  /** Resolves once `holds` has been true of this much output in a row. */
  const waitFor = (seconds, holds) =>
    new Promise((resolve) => {
      let frames = 0;
      listeners.add(function listener({ samples }) {
        frames = holds(samples) ? frames + CHUNK_FRAMES : 0;
        if (frames === 0 || frames < seconds * context.sampleRate) return;
        listeners.delete(listener);
        resolve();
      });
    });

  function toBase64(parts) {
    return new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
      reader.readAsDataURL(new Blob(parts));
    });
  }

  window.outputTap = {
    waitForLevel: (loud, threshold, seconds) =>
      waitFor(seconds, (samples) => samples.some((value) => Math.abs(value) > threshold) === loud),

    start() {
      const chunks = [];
      const clockOffsets = [];
      const listener = (chunk) => {
        // Reports that were already on their way are from before the start.
        if (chunk.frame + CHUNK_FRAMES <= firstFrame) return;
        chunks.push(chunk);
        const { contextTime, performanceTime } = context.getOutputTimestamp();
        if (performanceTime > 0) clockOffsets.push(performanceTime - 1000 * contextTime);
      };
      const firstFrame = context ? context.currentTime * context.sampleRate : 0;
      listeners.add(listener);
      recordings.set(++lastId, { chunks, clockOffsets, listener });
      return lastId;
    },

    async stop(id, afterSeconds) {
      const { chunks, clockOffsets, listener } = recordings.get(id);
      await waitFor(0, () => true);
      const lastFrame = (context.currentTime + afterSeconds) * context.sampleRate;
      await waitFor(0, () => chunks.at(-1)?.frame + CHUNK_FRAMES >= lastFrame);
      listeners.delete(listener);
      recordings.delete(id);
      const { sampleRate } = context;
      const clockOffsetMs = clockOffsets.sort((a, b) => a - b)[clockOffsets.length >> 1];
      return {
        sampleRate,
        startMs: clockOffsetMs + (1000 * chunks[0].frame) / sampleRate,
        left: await toBase64(chunks.map(({ samples }) => samples.subarray(0, CHUNK_FRAMES))),
        right: await toBase64(chunks.map(({ samples }) => samples.subarray(CHUNK_FRAMES))),
      };
    },
  };
})();
