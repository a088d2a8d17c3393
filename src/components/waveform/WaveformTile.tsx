import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { TILE_DP, type Tile } from '@/domain/waveform-tiles';
import { waveformColors } from '@/theme/waveform';

import { Bands } from './Bands';
import { PlainPath } from './PlainPath';

export interface TileBox {
  height: number;
  /** Room above the bands for the markers' flags. */
  headroom: number;
}

interface WaveformTileProps extends TileBox {
  tile: Tile;
  left: number;
}

export const WaveformTile = memo(function WaveformTile({
  tile,
  left,
  height,
  headroom,
}: WaveformTileProps): ReactElement {
  const top = -(height + headroom) / 2;
  const lines = (xs: number[]): string =>
    xs.map((x) => `M${x.toFixed(2)} ${top + headroom}v${height}`).join('');
  return (
    <Svg
      testID="waveform-tile"
      width={TILE_DP}
      height={height}
      viewBox={`0 ${top} ${TILE_DP} ${height}`}
      style={{ position: 'absolute', left }}
    >
      <PlainPath d={lines(tile.beatsX)} stroke={waveformColors.beat} />
      <PlainPath d={lines(tile.barsX)} stroke={waveformColors.bar} />
      <Bands paths={tile.bands} look={tile.look} />
    </Svg>
  );
});
