/** Throws if `index` is out of range. */
export function getElement<Element>(
  elements: ArrayLike<Element>,
  index: number,
): Element {
  const element = elements[index];
  if (element === undefined)
    throw new RangeError(
      `index ${index} is outside a list of length ${elements.length}.`,
    );
  return element;
}
