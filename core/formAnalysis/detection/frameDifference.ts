import type { FrameSize, Vector } from '../geometry';

/** Luma levels. Sensor noise and compression artefacts stay below it. */
const MIN_LUMA_CHANGE = 10;
const MAX_CAMERA_SHIFT_PIXELS = 8;
const SHIFT_GRID_STEP_PIXELS = 7;
const MARGIN_PIXELS = MAX_CAMERA_SHIFT_PIXELS + 2;

/** `planes` starts with the luma plane. */
export interface LumaFrame extends FrameSize {
  planes: Uint8Array;
}

/** In pixels. It may extend past the frame. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function calculateShiftCost(
  previous: LumaFrame,
  { width, height, planes }: LumaFrame,
  shift: Vector,
): number {
  const offset = shift.y * width + shift.x;
  let cost = 0;
  for (
    let y = MARGIN_PIXELS;
    y < height - MARGIN_PIXELS;
    y += SHIFT_GRID_STEP_PIXELS
  ) {
    for (
      let x = MARGIN_PIXELS + (y % 5);
      x < width - MARGIN_PIXELS;
      x += SHIFT_GRID_STEP_PIXELS
    ) {
      const index = y * width + x;
      cost += Math.abs(
        (planes[index] ?? 0) - (previous.planes[index + offset] ?? 0),
      );
    }
  }
  return cost;
}

/** The offset from a pixel of `current` to the same scenery in `previous`, by hill climbing. */
export function estimateCameraShift(
  previous: LumaFrame,
  current: LumaFrame,
): Vector {
  let best = { x: 0, y: 0 };
  let bestCost = calculateShiftCost(previous, current, best);
  for (let step = 0; step < MAX_CAMERA_SHIFT_PIXELS; step += 1) {
    const center = best;
    for (const x of [center.x - 1, center.x, center.x + 1]) {
      for (const y of [center.y - 1, center.y, center.y + 1]) {
        const cost = calculateShiftCost(previous, current, { x, y });
        if (cost < bestCost) [best, bestCost] = [{ x, y }, cost];
      }
    }
    if (best === center) break;
  }
  return best;
}

function isOutsideNeighbourhood(
  luma: number,
  { width, planes }: LumaFrame,
  centerIndex: number,
): boolean {
  let isBrighter = true;
  let isDarker = true;
  for (
    let rowIndex = centerIndex - width;
    rowIndex <= centerIndex + width;
    rowIndex += width
  ) {
    for (let index = rowIndex - 1; index <= rowIndex + 1; index += 1) {
      const difference = luma - (planes[index] ?? 0);
      isBrighter &&= difference > MIN_LUMA_CHANGE;
      isDarker &&= difference < -MIN_LUMA_CHANGE;
      if (!isBrighter && !isDarker) return false;
    }
  }
  return true;
}

/**
 * Counts the pixels of `box` that changed by more than a movement of one pixel explains.
 * Aiming and camera shake leave almost none; a string, limb or hand in flight leaves many.
 */
export function countChangedPixels(
  previous: LumaFrame,
  current: LumaFrame,
  box: Box,
  cameraShift: Vector,
): number {
  const { width, height, planes } = current;
  const previousPlanes = previous.planes;
  const offset = cameraShift.y * width + cameraShift.x;
  const left = Math.max(MARGIN_PIXELS, Math.round(box.left));
  const right = Math.min(width - MARGIN_PIXELS, Math.round(box.right));
  const bottom = Math.min(height - MARGIN_PIXELS, box.bottom);
  let count = 0;
  for (
    let y = Math.max(MARGIN_PIXELS, Math.round(box.top));
    y < bottom;
    y += 1
  ) {
    for (let index = y * width + left; index < y * width + right; index += 1) {
      const luma = planes[index] ?? 0;
      const previousLuma = previousPlanes[index + offset] ?? 0;
      if (Math.abs(luma - previousLuma) <= MIN_LUMA_CHANGE) continue;
      if (
        isOutsideNeighbourhood(luma, previous, index + offset) ||
        isOutsideNeighbourhood(previousLuma, current, index)
      )
        count += 1;
    }
  }
  return count;
}
