import { parse } from 'protobufjs';

/** The ONNX messages and field numbers that a converted model needs. */
const MODEL_MESSAGE = parse(`
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated OperatorSet operatorSets = 8; }
  message OperatorSet { optional int64 version = 2; }
  message Graph { repeated Node nodes = 1; repeated Tensor constants = 5; repeated Value inputs = 11; repeated Value outputs = 12; }
  message Node { repeated string inputs = 1; optional string output = 2; optional string operator = 4; repeated Attribute attributes = 5; }
  message Attribute { optional string name = 1; optional int64 integer = 3; optional string text = 4; repeated int64 integers = 8; optional int32 type = 20; }
  message Tensor { repeated int64 shape = 1; optional int32 elementType = 2; repeated float floats = 4; repeated int64 integers = 7; optional string name = 8; optional bytes bytes = 9; }
  message Value { optional string name = 1; optional ValueType type = 2; }
  message ValueType { optional TensorType tensor = 1; }
  message TensorType { optional int32 elementType = 1; optional Shape shape = 2; }
  message Shape { repeated Dimension dimensions = 1; }
  message Dimension { optional int64 size = 1; }
`).root.lookupType('Model');

const IR_VERSION = 8;
const OPERATOR_SET_VERSION = 13;
const ELEMENT_TYPES = { float32: 1, int32: 6, int64: 7, float16: 10 };
const ATTRIBUTE_TYPES = { integer: 2, text: 3, integers: 7 };

type AttributeValue = number | string | number[];

interface OnnxNode {
  operator: string;
  inputs: string[];
  output: string;
  attributes: object[];
}

interface Weights {
  shape: number[];
  elementType: keyof typeof ELEMENT_TYPES;
  bytes: Uint8Array;
}

function createAttribute([name, value]: [string, AttributeValue]): object {
  const kind = Array.isArray(value)
    ? 'integers'
    : typeof value === 'string'
      ? 'text'
      : 'integer';
  return { name, type: ATTRIBUTE_TYPES[kind], [kind]: value };
}

function createFloatValue(name: string, shape?: number[]): object {
  const tensor = {
    elementType: ELEMENT_TYPES.float32,
    shape: shape && { dimensions: shape.map(size => ({ size })) },
  };
  return { name, type: { tensor } };
}

/** Builds a graph with one input. Each `add` method returns the name of the value that it adds. */
export class OnnxGraphBuilder {
  static readonly INPUT_NAME = 'image';
  private readonly nodes: OnnxNode[] = [];
  private readonly constants: { name: string }[] = [];

  addNode(
    operator: string,
    inputs: string[],
    attributes: Record<string, AttributeValue> = {},
  ): string {
    const output = `value${this.nodes.length}`;
    this.nodes.push({
      operator,
      inputs,
      output,
      attributes: Object.entries(attributes).map(createAttribute),
    });
    return output;
  }

  /** The value is float32: the runtime folds the cast when it loads the model. */
  addWeights({ shape, elementType, bytes }: Weights): string {
    const constant = this.addConstant({
      shape,
      bytes,
      elementType: ELEMENT_TYPES[elementType],
    });
    return this.addNode('Cast', [constant], { to: ELEMENT_TYPES.float32 });
  }

  addIntegers(integers: number[]): string {
    return this.addConstant({
      shape: [integers.length],
      elementType: ELEMENT_TYPES.int64,
      integers,
    });
  }

  addScalar(value: number): string {
    return this.addConstant({
      elementType: ELEMENT_TYPES.float32,
      floats: [value],
    });
  }

  /** Omits the nodes and constants that `outputNames` do not depend on. */
  encodeModel(inputShape: number[], outputNames: string[]): Uint8Array {
    const usedNames = new Set(outputNames);
    for (const { inputs, output } of this.nodes.toReversed()) {
      if (usedNames.has(output)) inputs.forEach(name => usedNames.add(name));
    }
    return MODEL_MESSAGE.encode({
      irVersion: IR_VERSION,
      operatorSets: [{ version: OPERATOR_SET_VERSION }],
      graph: {
        nodes: this.nodes.filter(node => usedNames.has(node.output)),
        constants: this.constants.filter(({ name }) => usedNames.has(name)),
        inputs: [createFloatValue(OnnxGraphBuilder.INPUT_NAME, inputShape)],
        outputs: outputNames.map(name => createFloatValue(name)),
      },
    }).finish();
  }

  private addConstant(fields: object): string {
    const name = `constant${this.constants.length}`;
    this.constants.push({ name, ...fields });
    return name;
  }
}
