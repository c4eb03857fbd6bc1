export const SIDES = ['a', 'b'] as const;

export type Side = (typeof SIDES)[number];
export type BySide<Value> = Record<Side, Value>;

export function getOtherSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}

export function mapSides<Value>(
  getValue: (side: Side) => Value,
): BySide<Value> {
  return { a: getValue('a'), b: getValue('b') };
}

export function swapSides<Value>({ a, b }: BySide<Value>): BySide<Value> {
  return { a: b, b: a };
}

/** The side that is higher on the first of `criteria` that differs; null if none does. */
export function findLeadingSide<Value>(
  { a, b }: BySide<Value>,
  ...criteria: ((value: Value) => number)[]
): Side | null {
  for (const getRank of criteria) {
    const difference = getRank(a) - getRank(b);
    if (difference !== 0) return difference > 0 ? 'a' : 'b';
  }
  return null;
}
