import { useWindowDimensions } from 'react-native';

import type { Schedule } from '../../../entities/schedule';
import type { TimeLabels } from '../../../usecases/time/timeLabels';
import { usePreferences } from '../../contexts/runtime';
import { clockOf } from '../../stores/createPreferences';

/** Room for "23:45" and for "12:45 PM". */
const CLOCK_WIDTHS = { '24h': 45, '12h': 73 };

const MARKER_LETTER_WIDTH = 5.8;

/** One width for all of an event's time columns. The setup start has the longest day marker. */
export const useTimeColumnWidth = ({ setupStart, eventStart }: Schedule, labels: TimeLabels): number => {
  const clock = usePreferences(clockOf);
  const { fontScale } = useWindowDimensions();
  const markerLength = labels.read(setupStart ?? eventStart).markers.at(-1)?.length ?? 0;
  const wrappedMarkerWidth = labels.clockChangeNote() ? 76 : 0;

  return (
    Math.max(CLOCK_WIDTHS[clock], Math.min(markerLength, 17) * MARKER_LETTER_WIDTH, wrappedMarkerWidth) * fontScale
  );
};
