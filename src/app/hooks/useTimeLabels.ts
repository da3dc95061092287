import { useMemo } from 'react';

import type { ScheduledPlan } from '../../entities/schedule';
import { createTimeLabels, type TimeLabels } from '../../usecases/time/timeLabels';
import { usePreferences } from '../contexts/runtime';
import { clockOf } from '../stores/createPreferences';

export const useTimeLabels = (scheduled: ScheduledPlan): TimeLabels => {
  const clock = usePreferences(clockOf);
  const now = usePreferences((preferences) => preferences.resumedAt);
  return useMemo(() => createTimeLabels(scheduled, clock, now), [scheduled, clock, now]);
};
