/** Runs in the page. Lists controls without a name or a 44 point target, and text off the screen. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROLS =
    'button, a, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';

  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid^=dev-panel]');
  const scrollsHorizontally = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsHorizontally(element.parentElement));

  const problems = [];
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const name = control.ariaLabel || control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (!name) problems.push(`Control has no name: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < MIN_TARGET_SIZE)
      problems.push(`Control "${name}" is ${width}x${height}`);
  }
  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < 0 || right > innerWidth) && !scrollsHorizontally(text)) {
      problems.push(`Text "${text.textContent}" spans x=${left}..${right}`);
    }
  }
  return problems;
}
