import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { VENDOR_COLOURS } from '../../entities/vendorColours';
import { useTheme } from '../contexts/theme';

/** Three tasks that lead up to an event's start. */
export const StepsDrawing = (): ReactElement => {
  const theme = useTheme();

  return (
    <Svg width={164} height={106} aria-hidden>
      <Path d="M.5 0v106M40.5 0v106M80.5 0v106M120.5 0v106" stroke={theme.line} />
      <Rect x={0} y={14} width={64} height={18} rx={4} fill={VENDOR_COLOURS[0].hex} />
      <Rect x={64} y={44} width={44} height={18} rx={4} fill={VENDOR_COLOURS[1].hex} />
      <Rect x={108} y={74} width={53} height={18} rx={4} fill={VENDOR_COLOURS[3].hex} />
      <Rect x={160} y={0} width={3} height={106} rx={1.5} fill={theme.accent} />
    </Svg>
  );
};
