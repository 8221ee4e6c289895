export function getUncheckedLabels(supplies) {
  return supplies.filter((supply) => !supply.checked).map((supply) => supply.label);
}
