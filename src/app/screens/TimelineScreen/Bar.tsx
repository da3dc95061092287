import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { BAR } from '../../../usecases/timeline/shapes';
import type { TileBar } from '../../../usecases/timeline/tiles';
import { useTheme } from '../../contexts/theme';

type Props = Omit<TileBar, 'taskId'> & { testID?: string };

const CAP_HEIGHT = 8;

export const Bar = ({ colour, critical, y, body, float, testID }: Props): ReactElement => {
  const { text } = useTheme();
  // A stroke straddles its path, and an outline must not make a task look longer.
  const outline = critical ? BAR.outline : 0;

  return (
    <>
      {float && (
        <Path
          d={`M${float.from} ${y - CAP_HEIGHT / 2}v${CAP_HEIGHT}M${float.from} ${y}H${float.to}`}
          fill="none"
          stroke={colour}
          strokeWidth={1.25}
        />
      )}
      {body && (
        <Rect
          testID={testID}
          x={body.from + outline / 2}
          y={y - (BAR.height - outline) / 2}
          width={body.to - body.from - outline}
          height={BAR.height - outline}
          rx={BAR.radius - outline / 2}
          fill={colour}
          stroke={critical ? text : 'none'}
          strokeWidth={outline}
        />
      )}
    </>
  );
};
