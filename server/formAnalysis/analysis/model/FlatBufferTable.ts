import { range } from 'es-toolkit';
import { ByteBuffer, SIZEOF_INT, SIZEOF_SHORT } from 'flatbuffers';

const VTABLE_HEADER_BYTES = 2 * SIZEOF_SHORT;

/** Reads a FlatBuffers table by field id. An absent field reads as 0, null or empty. */
export class FlatBufferTable {
  private readonly buffer: ByteBuffer;
  private readonly position: number;

  private constructor(buffer: ByteBuffer, pointerPosition: number) {
    this.buffer = buffer;
    this.position = buffer.__indirect(pointerPosition);
  }

  static readRoot(bytes: Uint8Array): FlatBufferTable {
    return new FlatBufferTable(new ByteBuffer(bytes), 0);
  }

  readInt8(fieldId: number): number {
    const position = this.findField(fieldId);
    return position === null ? 0 : this.buffer.readInt8(position);
  }

  readInt32(fieldId: number): number {
    const position = this.findField(fieldId);
    return position === null ? 0 : this.buffer.readInt32(position);
  }

  readTable(fieldId: number): FlatBufferTable | null {
    const position = this.findField(fieldId);
    return position === null
      ? null
      : new FlatBufferTable(this.buffer, position);
  }

  readBytes(fieldId: number): Uint8Array {
    const { start, length } = this.findVector(fieldId);
    return this.buffer.bytes().subarray(start, start + length);
  }

  readUint16Vector(fieldId: number): number[] {
    return this.findElements(fieldId, SIZEOF_SHORT).map(position =>
      this.buffer.readUint16(position),
    );
  }

  readInt32Vector(fieldId: number): number[] {
    return this.findElements(fieldId, SIZEOF_INT).map(position =>
      this.buffer.readInt32(position),
    );
  }

  readTableVector(fieldId: number): FlatBufferTable[] {
    return this.findElements(fieldId, SIZEOF_INT).map(
      position => new FlatBufferTable(this.buffer, position),
    );
  }

  private findField(fieldId: number): number | null {
    const offset = this.buffer.__offset(
      this.position,
      VTABLE_HEADER_BYTES + fieldId * SIZEOF_SHORT,
    );
    return offset === 0 ? null : this.position + offset;
  }

  private findVector(fieldId: number): { start: number; length: number } {
    const position = this.findField(fieldId);
    if (position === null) return { start: 0, length: 0 };
    return {
      start: this.buffer.__vector(position),
      length: this.buffer.__vector_len(position),
    };
  }

  private findElements(fieldId: number, elementBytes: number): number[] {
    const { start, length } = this.findVector(fieldId);
    return range(start, start + length * elementBytes, elementBytes);
  }
}
