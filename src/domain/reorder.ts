/** A copy with one element moved. `toIndex` is where it ends up, held within the list. */
export function moved<T>(list: readonly T[], fromIndex: number, toIndex: number): T[] {
  const copy = [...list];
  copy.splice(Math.max(0, toIndex), 0, ...copy.splice(fromIndex, 1));
  return copy;
}

/** A copy in random order (Fisher–Yates). `random` gives numbers from 0 up to but not 1. */
export function shuffled<T>(list: readonly T[], random: () => number): T[] {
  const copy = [...list];
  for (let last = copy.length - 1; last > 0; last--) {
    const pick = Math.floor(random() * (last + 1));
    [copy[last], copy[pick]] = [copy[pick] as T, copy[last] as T];
  }
  return copy;
}

/** Where the row at `index` stands while another is carried from one place to another. */
export function displacedIndex(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}
