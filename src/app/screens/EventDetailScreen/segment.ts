import type { ReactNode } from 'react';

import type { ScheduledPlan } from '../../../entities/schedule';
import type { TimeLabels } from '../../../usecases/time/timeLabels';

export type SegmentProps = {
  scheduled: ScheduledPlan;
  labels: TimeLabels;
  /** The row of buttons, when it scrolls with the segment. */
  tools: ReactNode;
  onOpenTask: (taskId: string) => void;
};
