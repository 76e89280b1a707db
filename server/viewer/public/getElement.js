/**
 * @param {string} selector
 * @param {ParentNode} parent
 * @returns {HTMLElement}
 */
export function getElement(selector, parent = document) {
  const element = parent.querySelector(selector);
  if (!(element instanceof HTMLElement)) {
    throw new RangeError(`No element matches the selector ${selector}`);
  }
  return element;
}
