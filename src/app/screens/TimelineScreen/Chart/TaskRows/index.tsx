import { memo, type ReactElement } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { spokenTask, type TaskEntry } from '../../../../../usecases/runSheet';
import type { TimeLabels } from '../../../../../usecases/time/timeLabels';
import type { Frame, Span } from '../../../../../usecases/timeline/frame';
import type { Focus } from '../../../../../usecases/timeline/rows';
import { barSpan } from '../../../../../usecases/timeline/shapes';
import { TILE } from '../../../../../usecases/timeline/tiles';
import { taskLabelRoom } from '../../../../../usecases/timeline/view';
import { TaskRow } from './TaskRow';

type Props = {
  frame: Frame;
  rows: TaskEntry[];
  focus: Focus | null;
  bands: Span;
  labels: TimeLabels;
  left: DerivedValue<number>;
  onSelect: (taskId: string) => void;
};

export const TaskRows = memo(({ frame, rows, focus, bands, labels, left, onSelect }: Props): ReactElement[] => {
  const first = bands.from * TILE.rows;

  return rows
    .slice(first, bands.to * TILE.rows)
    .map((entry, index) => (
      <TaskRow
        key={entry.task.id}
        taskId={entry.task.id}
        name={entry.task.name}
        crewName={entry.crew.name}
        spoken={spokenTask(entry, labels)}
        selected={first + index === focus?.row}
        top={(first + index) * frame.rowHeight}
        height={frame.rowHeight}
        barStart={barSpan(frame, entry.times).from}
        room={taskLabelRoom(frame.width)}
        left={left}
        onSelect={onSelect}
      />
    ));
});
