import assert from 'node:assert';
import { getElement } from '../../../../core/getElement';
import { OnnxGraphBuilder } from './OnnxGraphBuilder';
import {
  readTfliteGraph,
  type TfliteOperator,
  type TfliteTensor,
} from './readTfliteGraph';

const OPERATOR_CODES = {
  add: 0,
  concatenation: 2,
  conv2d: 3,
  depthwiseConv2d: 4,
  depthToSpace: 5,
  dequantize: 6,
  logistic: 14,
  maxPool2d: 17,
  reshape: 22,
  resizeBilinear: 23,
  pad: 34,
  densify: 124,
};
const ACTIVATIONS = { none: 0, relu: 1, relu6: 3 };
const SAME_PADDING = 0;

// Field ids in the operators' option tables.
const WINDOW_FIELDS = {
  padding: 0,
  strideX: 1,
  strideY: 2,
  width: 3,
  height: 4,
};
const ACTIVATION_FIELDS = {
  [OPERATOR_CODES.add]: 0,
  [OPERATOR_CODES.conv2d]: 3,
  [OPERATOR_CODES.depthwiseConv2d]: 4,
};

const CHANNELS_FIRST = [0, 3, 1, 2];
const CHANNELS_LAST = [0, 2, 3, 1];
const DEPTHWISE_KERNEL_AXES = [3, 0, 1, 2];

interface Operation {
  builder: OnnxGraphBuilder;
  options: TfliteOperator['options'];
  /** The ONNX name of the first input. */
  input: string;
  otherInputs: string[];
  inputTensors: TfliteTensor[];
  outputShape: number[];
}

function moveChannelsFirst(shape: number[]): number[] {
  return CHANNELS_FIRST.map(axis => getElement(shape, axis));
}

function readIntegers({ options }: Operation, ...fieldIds: number[]): number[] {
  assert(options, 'The operator has no option table.');
  return fieldIds.map(fieldId => options.readInt32(fieldId));
}

function readWindowAttributes(operation: Operation) {
  const padding = operation.options?.readInt8(WINDOW_FIELDS.padding);
  return {
    auto_pad: padding === SAME_PADDING ? 'SAME_UPPER' : 'NOTSET',
    strides: readIntegers(
      operation,
      WINDOW_FIELDS.strideY,
      WINDOW_FIELDS.strideX,
    ),
  };
}

function addConvolution(
  operation: Operation,
  kernelAxes: number[],
  group: number,
): string {
  const { builder, input, otherInputs } = operation;
  const kernel = builder.addNode('Transpose', otherInputs.slice(0, 1), {
    perm: kernelAxes,
  });
  return builder.addNode('Conv', [input, kernel, ...otherInputs.slice(1)], {
    ...readWindowAttributes(operation),
    group,
  });
}

function addPadding({ builder, input, inputTensors }: Operation): string {
  const { bytes } = getElement(inputTensors, 1);
  const amounts = new Int32Array(Uint8Array.from(bytes).buffer);
  const pads = [0, 1].flatMap(side =>
    CHANNELS_FIRST.map(axis => getElement(amounts, 2 * axis + side)),
  );
  return builder.addNode('Pad', [input, builder.addIntegers(pads)]);
}

const CONVERTERS: Record<number, (operation: Operation) => string> = {
  // Constants are already dense and float32.
  [OPERATOR_CODES.densify]: ({ input }) => input,
  [OPERATOR_CODES.dequantize]: ({ input }) => input,
  [OPERATOR_CODES.pad]: addPadding,
  [OPERATOR_CODES.conv2d]: operation =>
    addConvolution(operation, CHANNELS_FIRST, 1),
  [OPERATOR_CODES.depthwiseConv2d]: operation =>
    addConvolution(
      operation,
      DEPTHWISE_KERNEL_AXES,
      getElement(operation.outputShape, 3),
    ),
  [OPERATOR_CODES.add]: ({ builder, input, otherInputs }) =>
    builder.addNode('Add', [input, ...otherInputs]),
  [OPERATOR_CODES.logistic]: ({ builder, input }) =>
    builder.addNode('Sigmoid', [input]),
  [OPERATOR_CODES.concatenation]: operation =>
    operation.builder.addNode(
      'Concat',
      [operation.input, ...operation.otherInputs],
      {
        axis: getElement(readIntegers(operation, 0), 0),
      },
    ),
  [OPERATOR_CODES.depthToSpace]: operation =>
    operation.builder.addNode('DepthToSpace', [operation.input], {
      blocksize: getElement(readIntegers(operation, 0), 0),
    }),
  [OPERATOR_CODES.maxPool2d]: operation =>
    operation.builder.addNode('MaxPool', [operation.input], {
      ...readWindowAttributes(operation),
      kernel_shape: readIntegers(
        operation,
        WINDOW_FIELDS.height,
        WINDOW_FIELDS.width,
      ),
    }),
  [OPERATOR_CODES.reshape]: ({ builder, input, outputShape }) =>
    builder.addNode('Reshape', [
      builder.addNode('Transpose', [input], { perm: CHANNELS_LAST }),
      builder.addIntegers(outputShape),
    ]),
  [OPERATOR_CODES.resizeBilinear]: ({ builder, input, outputShape }) =>
    builder.addNode(
      'Resize',
      [input, '', '', builder.addIntegers(moveChannelsFirst(outputShape))],
      { mode: 'linear' },
    ),
};

/**
 * Converts a BlazePose model and keeps the outputs at `outputIndices`. The input and any
 * four-dimensional output change from NHWC to NCHW.
 */
export function convertTfliteToOnnx(
  fileBytes: Uint8Array,
  outputIndices: number[],
): Uint8Array {
  const { tensors, operators, inputId, outputIds } = readTfliteGraph(fileBytes);
  const builder = new OnnxGraphBuilder();
  const namesById = new Map([[inputId, OnnxGraphBuilder.INPUT_NAME]]);

  function resolveName(tensorId: number): string {
    return (
      namesById.get(tensorId) ??
      builder.addWeights(getElement(tensors, tensorId))
    );
  }

  function addActivation(
    { code, options }: TfliteOperator,
    input: string,
  ): string {
    const fieldId = ACTIVATION_FIELDS[code];
    if (fieldId === undefined || !options) return input;
    const activation = options.readInt8(fieldId);
    if (activation === ACTIVATIONS.none) return input;
    if (activation === ACTIVATIONS.relu)
      return builder.addNode('Relu', [input]);
    assert(
      activation === ACTIVATIONS.relu6,
      `Activation ${activation} is not supported.`,
    );
    return builder.addNode('Clip', [
      input,
      builder.addScalar(0),
      builder.addScalar(6),
    ]);
  }

  for (const operator of operators) {
    const { code, inputIds, outputId, options } = operator;
    const convertOperation = CONVERTERS[code];
    assert(convertOperation, `Operator code ${code} is not supported.`);
    const output = convertOperation({
      builder,
      options,
      input: resolveName(getElement(inputIds, 0)),
      otherInputs: inputIds.slice(1).map(resolveName),
      inputTensors: inputIds.map(id => getElement(tensors, id)),
      outputShape: getElement(tensors, outputId).shape,
    });
    namesById.set(outputId, addActivation(operator, output));
  }
  return builder.encodeModel(
    moveChannelsFirst(getElement(tensors, inputId).shape),
    outputIndices.map(index => resolveName(getElement(outputIds, index))),
  );
}
