export function startPurchaseListeners() {}
