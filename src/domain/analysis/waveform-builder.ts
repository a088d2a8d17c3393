/** Gathers a track's waveform as its points arrive, with the overview and the scale. */
import {
  BAND_COUNT,
  LEVEL_COUNT,
  paddedReader,
  relativeAmplitude,
  type TrackWaveform,
} from '../waveform-detail';

/** With three bands, about 2,000 values. */
const OVERVIEW_COLUMNS = 666;
/** This share of the sound may be drawn clipped, so that one pop does not shrink all the rest. */
const CLIPPED_SHARE = 0.001;
/** About −60 dB. Anything quieter is hiss, which should not fill the view. */
const LEAST_FULL_LEVEL = 38;
/** Relative to that of the least full level. */
const POWER_BY_LEVEL = Float64Array.from(
  { length: LEVEL_COUNT },
  (_, level) => relativeAmplitude(level, LEAST_FULL_LEVEL) ** 2,
);

export class WaveformBuilder {
  readonly levels: Uint8Array;
  private readyPoints = 0;
  private readonly columnCount: number;
  /** Mean power and not peaks: in a loud master every column has the same peak, drop or not. */
  private readonly columnPower: Float64Array;
  private readonly pointsByLevel = new Uint32Array(LEVEL_COUNT);

  constructor(private readonly pointCount: number) {
    this.levels = new Uint8Array(pointCount * BAND_COUNT);
    this.columnCount = Math.min(OVERVIEW_COLUMNS, pointCount);
    this.columnPower = new Float64Array(this.columnCount * BAND_COUNT);
  }

  /** Points past the end of the track are dropped. */
  append(levels: Uint8Array): void {
    const offset = this.readyPoints * BAND_COUNT;
    const fitting = levels.subarray(0, this.levels.length - offset);
    this.levels.set(fitting, offset);
    const end = this.readyPoints + fitting.length / BAND_COUNT;
    while (this.readyPoints < end) {
      const column = Math.floor((this.readyPoints * this.columnCount) / this.pointCount);
      const stop = Math.min(end, this.firstPointOf(column + 1));
      this.measure(column, this.readyPoints, stop);
      this.readyPoints = stop;
    }
  }

  /** Whatever has not come by now is silence. */
  finish(): void {
    this.readyPoints = this.pointCount;
  }

  snapshot(): TrackWaveform {
    const { levels, pointCount, readyPoints } = this;
    const topPower = Math.max(1, ...this.columnPower);
    return {
      pointCount,
      readyPoints,
      fullLevel: this.fullLevel(),
      overview: Float32Array.from(this.columnPower, (power) => Math.sqrt(power / topPower)),
      read: paddedReader(readyPoints, (offset, length) =>
        Promise.resolve(levels.subarray(offset, offset + length)),
      ),
    };
  }

  private firstPointOf(column: number): number {
    return Math.ceil((column * this.pointCount) / this.columnCount);
  }

  private measure(column: number, fromPoint: number, toPoint: number): void {
    const { levels, pointsByLevel, columnPower } = this;
    const width = this.firstPointOf(column + 1) - this.firstPointOf(column);
    for (let point = fromPoint; point < toPoint; point++) {
      let top = 0;
      for (let band = 0; band < BAND_COUNT; band++) {
        const level = levels[point * BAND_COUNT + band] ?? 0;
        const cell = column * BAND_COUNT + band;
        columnPower[cell] = (columnPower[cell] ?? 0) + (POWER_BY_LEVEL[level] ?? 0) / width;
        if (level > top) top = level;
      }
      pointsByLevel[top] = (pointsByLevel[top] ?? 0) + 1;
    }
  }

  private fullLevel(): number {
    const sounding = this.pointsByLevel.subarray(1).reduce((sum, count) => sum + count, 0);
    let louder = 0;
    for (let level = LEVEL_COUNT - 1; level > LEAST_FULL_LEVEL; level--) {
      louder += this.pointsByLevel[level] ?? 0;
      if (louder > sounding * CLIPPED_SHARE) return level;
    }
    return LEAST_FULL_LEVEL;
  }
}
