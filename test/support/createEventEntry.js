/** Returns an `{ event, child, supplies }` entry, as `selectUpcomingEntries` does, without a store. */
export function createEventEntry({
  child = null,
  supplies = [],
  checkedCount = 0,
  ...fields
} = {}) {
  return {
    event: { id: 'trip', title: 'Field trip', dueDate: '2027-05-20', time: null, ...fields },
    child,
    supplies: supplies.map((label, index) => ({ label, checked: index < checkedCount })),
  };
}
