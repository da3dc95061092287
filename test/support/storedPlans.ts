const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** Vendors and tasks have an order of entry, but links have none. */
export const withLinksSorted = (plan) => ({ ...plan, dependencies: [...plan.dependencies].sort(byId) });

export const asContents = (plans) => plans.map(withLinksSorted).sort((a, b) => byId(a.event, b.event));

/** Every plan in a store, to compare with `asContents`. */
export const contentsOf = async (store) =>
  asContents(await Promise.all((await store.listEvents()).map(({ id }) => store.loadPlan(id))));
