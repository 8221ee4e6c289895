/** An event without supplies is never "all packed". */
export function getPackingProgress(supplies) {
  const totalCount = supplies.length;
  const checkedCount = supplies.filter((supply) => supply.checked).length;
  return {
    totalCount,
    checkedCount,
    remainingCount: totalCount - checkedCount,
    isAllPacked: totalCount > 0 && checkedCount === totalCount,
  };
}

export function getUncheckedLabels(supplies) {
  return supplies.filter((supply) => !supply.checked).map((supply) => supply.label);
}
