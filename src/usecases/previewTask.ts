import type { ComputedTask, ScheduledPlan } from '../entities/schedule';
import { withSchedule } from './computeSchedule';
import { isRefusal, type Refusal } from './edits/edit';
import { saveTask, type TaskDraft } from './edits/saveTask';

export type TaskPreview = { after: ScheduledPlan; times: ComputedTask };

/** Runs the very edit that Save would, and stores nothing. */
export const previewTask = ({ plan }: ScheduledPlan, draft: TaskDraft): TaskPreview | Refusal => {
  let madeIds = 0;
  const edited = saveTask(draft)(plan, { newId: () => `preview-${madeIds++}`, now: 0 });
  if (isRefusal(edited)) return edited;

  const after = withSchedule(edited);
  const { tasks } = after.schedule;
  return { after, times: tasks.find(({ taskId }) => taskId === draft.id) ?? tasks[tasks.length - 1]! };
};
