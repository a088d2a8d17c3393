/** Only browsers fling what does not scroll. */
export function stopIdleFlings(): void {}
