/** Marks by ascending distance, from an object whose keys are distances in metres. */
export function createMarks(marksByDistance) {
  return Object.entries(marksByDistance)
    .map(([distance, mark]) => ({ distanceM: Number(distance), mark }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
