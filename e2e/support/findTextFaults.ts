/** Runs in the page. Describes each visible text that is raw, or a truncated figure. */
export function findTextFaults(): string[] {
  const rawTextPattern = /\{\{|\[object|\b(undefined|null|NaN|Infinity)\b/;
  const faults = [];
  for (const element of document.querySelectorAll('[dir=auto]')) {
    const {clientWidth, scrollWidth, textContent} = element;
    const isFigure = getComputedStyle(element).fontFamily.includes('Barlow');
    if (element.checkVisibility() && rawTextPattern.test(textContent)) {
      faults.push(`Raw value: ${textContent}`);
    }
    if (isFigure && scrollWidth > clientWidth + 1) {
      faults.push(`Truncated figure: ${textContent}`);
    }
  }
  return faults;
}
