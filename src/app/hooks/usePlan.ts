import { useCallback, useEffect, useState } from 'react';

import type { ScheduledPlan } from '../../entities/schedule';
import { usePlanner } from '../contexts/runtime';

type LoadedPlan = { scheduled: ScheduledPlan | undefined; failed: boolean; retry: () => void };

/** An event's plan and schedule, loaded when first asked for. */
export const usePlan = (eventId: string): LoadedPlan => {
  const scheduled = usePlanner(({ plans }) => plans.get(eventId));
  const loadPlan = usePlanner((planner) => planner.loadPlan);
  const [failed, setFailed] = useState(false);

  const load = useCallback(() => {
    loadPlan(eventId).catch(() => setFailed(true));
  }, [loadPlan, eventId]);
  useEffect(load, [load]);

  return { scheduled, failed: failed && !scheduled, retry: load };
};
