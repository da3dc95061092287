const copyOf = (value) => JSON.parse(JSON.stringify(value));

/** An EventStore in memory. It keeps whole plans, so it shares no logic with the SQL store. */
export const createFakeEventStore = () => {
  const plans = new Map();
  let failing = false;

  const write = async (apply) => {
    if (failing) {
      failing = false;
      throw new Error('The write failed');
    }
    apply();
  };

  return {
    listEvents: async () => [...plans.values()].map(({ event }) => copyOf(event)),
    loadPlan: async (eventId) => copyOf(plans.get(eventId) ?? null),
    savePlan: (_stored, next) => write(() => plans.set(next.event.id, copyOf(next))),
    deleteEvent: (eventId) => write(() => plans.delete(eventId)),
    deleteAll: () => write(() => plans.clear()),
    failNextWrite: () => {
      failing = true;
    },
  };
};
