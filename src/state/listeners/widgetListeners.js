export function startWidgetListeners() {}
