import type { VideoFrame } from '../video/decodeVideo';
import { convertToFramePosition, type Region } from './region';

// Limited-range BT.709, scaled so that RGB runs from 0 to 1.
const LUMA_OFFSET = 16;
const LUMA_RANGE = 219;
const CHROMA_OFFSET = 128;
const RED_PER_V = 1.5748 / 224;
const GREEN_PER_U = -0.1873 / 224;
const GREEN_PER_V = -0.4681 / 224;
const BLUE_PER_U = 1.8556 / 224;

/** Resamples `region` into `output` as planar RGB. Pixels outside the frame are black. */
export function cropRegion(
  { width, height, planes }: VideoFrame,
  region: Region,
  { inputSize, blackLevel }: { inputSize: number; blackLevel: number },
  output: Float32Array,
): void {
  const channelLength = inputSize * inputSize;
  const uStart = width * height;
  const chromaLength = uStart >> 2;
  const stepX = (region.size / inputSize) * Math.cos(region.rotationRadians);
  const stepY = (region.size / inputSize) * Math.sin(region.rotationRadians);
  const scaleLevel = (level: number) =>
    blackLevel + (1 - blackLevel) * (level < 0 ? 0 : level > 1 ? 1 : level);

  output.fill(blackLevel);
  for (let row = 0; row < inputSize; row += 1) {
    const start = convertToFramePosition(
      region,
      0.5 / inputSize,
      (row + 0.5) / inputSize,
    );
    for (let column = 0; column < inputSize; column += 1) {
      const x = start.x - 0.5 + column * stepX;
      const y = start.y - 0.5 + column * stepY;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const left = x | 0;
      const top = y | 0;
      const rightWeight = x - left;
      const leftWeight = 1 - rightWeight;
      const index = top * width + left;
      const upper =
        (planes[index] ?? 0) * leftWeight +
        (planes[index + 1] ?? 0) * rightWeight;
      const lower =
        (planes[index + width] ?? 0) * leftWeight +
        (planes[index + width + 1] ?? 0) * rightWeight;
      const luma =
        (upper + (lower - upper) * (y - top) - LUMA_OFFSET) / LUMA_RANGE;
      const uIndex = uStart + (top >> 1) * (width >> 1) + (left >> 1);
      const u = (planes[uIndex] ?? 0) - CHROMA_OFFSET;
      const v = (planes[uIndex + chromaLength] ?? 0) - CHROMA_OFFSET;
      const outputIndex = row * inputSize + column;
      output[outputIndex] = scaleLevel(luma + RED_PER_V * v);
      output[outputIndex + channelLength] = scaleLevel(
        luma + GREEN_PER_U * u + GREEN_PER_V * v,
      );
      output[outputIndex + 2 * channelLength] = scaleLevel(
        luma + BLUE_PER_U * u,
      );
    }
  }
}
