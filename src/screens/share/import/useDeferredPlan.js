import {useDeferredValue, useMemo} from 'react';

/**
 * Returns the result of the memoized `createPlan` as `plan`, computed in a deferred render so that a loading
 * indicator is drawn first. `plan` is null at first, and outdated while `isStale` is true.
 */
export function useDeferredPlan(createPlan) {
  const createDeferredPlan = useDeferredValue(createPlan, null);
  const plan = useMemo(() => createDeferredPlan?.() ?? null, [createDeferredPlan]);
  return {plan, isStale: createDeferredPlan !== createPlan};
}
