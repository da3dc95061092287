// The scheduling rules worked out the slow way, by walking every chain. It shares no code with src.

const MINUTE = 60_000;

const successorsOf = (links, id) => links.filter((link) => link.predecessorId === id).map((link) => link.successorId);

const predecessorsOf = (links, id) => links.filter((link) => link.successorId === id).map((link) => link.predecessorId);

/** Every task that must wait for this one, however far down the chain. */
export const followersOf = (links, id) => {
  const followers = new Set(successorsOf(links, id));
  for (const follower of followers) successorsOf(links, follower).forEach((next) => followers.add(next));
  return followers;
};

export const hasLoop = (links) => links.some(({ successorId }) => followersOf(links, successorId).has(successorId));

export const bruteForceSchedule = ({ event, vendors, tasks, dependencies }, eventStart) => {
  const lengthOf = (id) => tasks.find((task) => task.id === id).durationMin * MINUTE;
  const longestChain = (id, neighboursOf) =>
    lengthOf(id) + Math.max(0, ...neighboursOf(dependencies, id).map((next) => longestChain(next, neighboursOf)));
  const latestStart = (id) => eventStart - longestChain(id, successorsOf);
  const firstStart = (some) => (some.length === 0 ? null : Math.min(...some.map(({ id }) => latestStart(id))));

  const setupStart = firstStart(tasks);
  const arrivals = vendors.map(({ id }) => ({
    vendorId: id,
    arrival: firstStart(tasks.filter(({ vendorId }) => vendorId === id)),
  }));
  const clash = (a, b) =>
    a !== b &&
    a.arrival !== null &&
    b.arrival !== null &&
    Math.abs(a.arrival - b.arrival) < event.clashWindowMin * MINUTE;

  return {
    eventStart,
    setupStart,
    tasks: tasks.map(({ id }) => {
      const ls = latestStart(id);
      const ef = setupStart + longestChain(id, predecessorsOf);
      const es = ef - lengthOf(id);
      return { taskId: id, ls, lf: ls + lengthOf(id), es, ef, floatMin: (ls - es) / MINUTE, critical: ls === es };
    }),
    vendors: arrivals.map((own) => ({
      ...own,
      clashWith: arrivals.filter((other) => clash(own, other)).map(({ vendorId }) => vendorId),
    })),
  };
};
