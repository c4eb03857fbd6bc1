/** One SVG path for many circles, so that the number of native views stays constant. */
export function buildCirclesPath(
  centers: readonly { x: number; y: number }[],
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(
      ({ x, y }) =>
        `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    )
    .join('');
}
