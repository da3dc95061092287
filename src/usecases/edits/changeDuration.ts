import { REFUSALS, type Edit } from './edit';
import { refuseDuration } from './saveTask';

/** `next` is given the duration at the time of the edit, so a quick run of steps adds up whatever the screen shows. */
export const changeDuration =
  (taskId: string, next: (durationMin: number) => number): Edit =>
  (plan) => {
    const task = plan.tasks.find(({ id }) => id === taskId);
    if (!task) return REFUSALS.gone;

    const durationMin = next(task.durationMin);
    const tasks = plan.tasks.map((other) => (other === task ? { ...task, durationMin } : other));
    return refuseDuration(durationMin) ?? { ...plan, tasks };
  };
