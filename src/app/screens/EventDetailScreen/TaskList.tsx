import type { ReactElement } from 'react';

import { taskCountText } from '../../../usecases/phrases';
import { spokenTask, type TaskEntry } from '../../../usecases/runSheet';
import { List } from '../../components/List';
import { ListCaption } from './ListCaption';
import type { SegmentProps } from './segment';
import { TaskRow } from './TaskRow';
import { useTimeColumnWidth } from './useTimeColumnWidth';

type Props = SegmentProps & { entries: TaskEntry[] };

export const TaskList = ({ entries, scheduled, labels, tools, onOpenTask }: Props): ReactElement => {
  const timeWidth = useTimeColumnWidth(scheduled.schedule, labels);

  return (
    <List
      data={entries}
      ListHeaderComponent={
        <ListCaption tools={tools} text="Start by, finish by" count={taskCountText(entries.length)} />
      }
      renderItem={({ item }) => (
        <TaskRow
          spoken={spokenTask(item, labels)}
          entry={item}
          labels={labels}
          timeWidth={timeWidth}
          onOpen={onOpenTask}
        />
      )}
    />
  );
};
