import { memo, useMemo, type ReactElement } from 'react';

import type { TaskEntry } from '../../../../../usecases/runSheet';
import type { Frame, Span } from '../../../../../usecases/timeline/frame';
import type { Focus } from '../../../../../usecases/timeline/rows';
import { linkTrunks } from '../../../../../usecases/timeline/shapes';
import { numbersIn } from '../../../../../usecases/timeline/tiles';
import { Tile } from './Tile';

type Props = { frame: Frame; rows: TaskEntry[]; focus: Focus | null; columns: Span; bands: Span };

export const Tiles = memo(({ frame, rows, focus, columns, bands }: Props): ReactElement[] => {
  const trunks = useMemo(() => (focus ? linkTrunks(frame, rows, focus) : []), [frame, rows, focus]);

  return numbersIn(bands).flatMap((band) =>
    numbersIn(columns).map((column) => (
      <Tile key={`${band} ${column}`} frame={frame} rows={rows} trunks={trunks} column={column} band={band} />
    )),
  );
});
