import { useMemo, type ReactElement } from 'react';

import { tasksByStart } from '../../../usecases/runSheet';
import { Notice } from '../../components/Notice';
import { StepsDrawing } from '../../components/StepsDrawing';
import type { SegmentProps } from './segment';
import { TaskList } from './TaskList';

export const TasksSegment = (props: SegmentProps): ReactElement => {
  const entries = useMemo(() => tasksByStart(props.scheduled), [props.scheduled]);

  return entries.length > 0 ? (
    <TaskList {...props} entries={entries} />
  ) : (
    <Notice
      picture={<StepsDrawing />}
      title="Add your first task"
      message="Say how long each job takes, who does it and what must finish first."
    />
  );
};
