import type { ArrowValue } from '../../core/scoring';

/** Parses a scorecard label: `X`, `M` or a number. */
export function parseArrowLabel(label: string): ArrowValue {
  if (label === 'X') return { value: 10, isX: true };
  return { value: label === 'M' ? 0 : Number(label), isX: false };
}

/** Parses labels that are separated by spaces, such as `X 10 M`. */
export function parseArrowLabels(labels: string): ArrowValue[] {
  return labels.split(' ').map(parseArrowLabel);
}
