import type { ReactElement } from 'react';

import { PanelRows, type TabProps } from './PanelRows';

interface PadGridProps extends TabProps {
  pads: ReactElement[];
}

/** Pads that all stay in view: in two rows, or in one where the panel is short. */
export function PadGrid({ tall, pads }: PadGridProps): ReactElement {
  const half = pads.length / 2;
  const rows = tall ? [pads.slice(0, half), pads.slice(half)] : [pads];
  return <PanelRows tall={tall} rows={rows.map((content, row) => ({ name: `${row}`, content }))} />;
}
