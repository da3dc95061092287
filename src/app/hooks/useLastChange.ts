import { useMemo } from 'react';

import type { ScheduledPlan } from '../../entities/schedule';
import { describeChange, type ChangeReport } from '../../usecases/describeChange';
import { usePlanner, usePreferences } from '../contexts/runtime';
import { clockOf } from '../stores/createPreferences';

export type ToldChange = ChangeReport & { title?: string };

/** The change that led to this plan, while it can still be undone. */
export const useLastChange = (scheduled: ScheduledPlan): ToldChange | null => {
  const clock = usePreferences(clockOf);
  const change = usePlanner(({ lastChange }) => (lastChange?.after === scheduled ? lastChange : null));

  return useMemo(() => {
    if (!change) return null;
    const { before, after, title } = change;
    return { ...describeChange(before, after, clock, Date.now()), title };
  }, [change, clock]);
};
