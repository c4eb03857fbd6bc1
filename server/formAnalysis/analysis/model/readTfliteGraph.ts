import assert from 'node:assert';
import { getElement } from '../../../../core/getElement';
import { FlatBufferTable } from './FlatBufferTable';

// Field ids and enum values of the TFLite schema.
const MODEL = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TENSOR = { shape: 0, type: 1, buffer: 2, sparsity: 6 };
const OPERATOR = { codeIndex: 0, inputs: 1, outputs: 2, options: 4 };
const SPARSITY = { dimensions: 2 };
const DIMENSION = { segments: 3, indices: 5 };
const ELEMENT_TYPES = ['float32', 'float16', 'int32'] as const;
const INDEX_VECTOR_TYPES = { int32: 1, uint16: 2 };

const FLOAT16_BYTES = 2;

export interface TfliteTensor {
  shape: number[];
  elementType: (typeof ELEMENT_TYPES)[number];
  /** Dense and little-endian. Empty unless the tensor is a constant. */
  bytes: Uint8Array;
}

export interface TfliteOperator {
  code: number;
  inputIds: number[];
  outputId: number;
  options: FlatBufferTable | null;
}

/** A tensor's id is its index in `tensors`. `operators` are in execution order. */
interface TfliteGraph {
  tensors: TfliteTensor[];
  operators: TfliteOperator[];
  inputId: number;
  outputIds: number[];
}

/** Reads a union, whose type tag is the field before `fieldId`. */
function readIndexVector(
  dimension: FlatBufferTable,
  fieldId: number,
): number[] {
  const vector = dimension.readTable(fieldId);
  assert(vector, 'The last dimension of a sparse tensor must be compressed.');
  switch (dimension.readInt8(fieldId - 1)) {
    case INDEX_VECTOR_TYPES.int32:
      return vector.readInt32Vector(0);
    case INDEX_VECTOR_TYPES.uint16:
      return vector.readUint16Vector(0);
    default:
      return [...vector.readBytes(0)];
  }
}

/** Expands float16 `values` whose last dimension is in compressed sparse row format. */
function expandSparseValues(
  values: Uint8Array,
  shape: number[],
  sparsity: FlatBufferTable,
): Uint8Array {
  const dimensions = sparsity.readTableVector(SPARSITY.dimensions);
  assert(
    dimensions.length === shape.length,
    'Block sparsity is not supported.',
  );
  const lastDimension = getElement(dimensions, shape.length - 1);
  const columnCount = getElement(shape, shape.length - 1);
  const rowStarts = readIndexVector(lastDimension, DIMENSION.segments);
  const dense = new Uint8Array(
    (rowStarts.length - 1) * columnCount * FLOAT16_BYTES,
  );
  let row = 0;
  readIndexVector(lastDimension, DIMENSION.indices).forEach((column, index) => {
    while (index >= getElement(rowStarts, row + 1)) row += 1;
    dense.set(
      values.subarray(index * FLOAT16_BYTES, (index + 1) * FLOAT16_BYTES),
      (row * columnCount + column) * FLOAT16_BYTES,
    );
  });
  return dense;
}

function readTensor(
  tensor: FlatBufferTable,
  buffers: FlatBufferTable[],
): TfliteTensor {
  const shape = tensor.readInt32Vector(TENSOR.shape);
  const bytes = getElement(buffers, tensor.readInt32(TENSOR.buffer)).readBytes(
    0,
  );
  const sparsity = tensor.readTable(TENSOR.sparsity);
  return {
    shape,
    elementType: getElement(ELEMENT_TYPES, tensor.readInt8(TENSOR.type)),
    bytes: sparsity ? expandSparseValues(bytes, shape, sparsity) : bytes,
  };
}

export function readTfliteGraph(fileBytes: Uint8Array): TfliteGraph {
  const model = FlatBufferTable.readRoot(fileBytes);
  const codes = model
    .readTableVector(MODEL.operatorCodes)
    .map(code => code.readInt8(0));
  const buffers = model.readTableVector(MODEL.buffers);
  const subgraph = getElement(model.readTableVector(MODEL.subgraphs), 0);
  return {
    tensors: subgraph
      .readTableVector(SUBGRAPH.tensors)
      .map(tensor => readTensor(tensor, buffers)),
    operators: subgraph.readTableVector(SUBGRAPH.operators).map(operator => ({
      code: getElement(codes, operator.readInt32(OPERATOR.codeIndex)),
      inputIds: operator.readInt32Vector(OPERATOR.inputs),
      outputId: getElement(operator.readInt32Vector(OPERATOR.outputs), 0),
      options: operator.readTable(OPERATOR.options),
    })),
    inputId: getElement(subgraph.readInt32Vector(SUBGRAPH.inputs), 0),
    outputIds: subgraph.readInt32Vector(SUBGRAPH.outputs),
  };
}
