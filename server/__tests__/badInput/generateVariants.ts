import { cloneDeep, uniqBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { z } from 'zod';

const NESTING_DEPTH = 20_000;

/** JSON that `JSON.stringify` cannot produce, by the string that stands for it. */
const RAW_JSON = {
  '<infinity>': '1e999',
  '<nested>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
};

const VALUES_FOR_ANY_TYPE = [null, {}, 'a\0b', 2 ** 31, '<nested>'];
const NUMBERS = [-1, 0.5, 1e308, '<infinity>'];
const VALUES_BY_TYPE = {
  string: ['', '\ud800', 'constructor', "'; --%\\"],
  number: NUMBERS,
  integer: NUMBERS,
  array: [[]],
};
const VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-4000-8000-000000000000'],
  date: ['1900-01-01', '2999-12-31', '2026-02-30'],
  'date-time': ['1900-01-01T00:00:00.000Z', '2999-12-31T23:59:59.999Z'],
};

function listBadValues({ type, format, minimum, maximum, maxLength }) {
  return [
    ...VALUES_FOR_ANY_TYPE,
    ...[type].flat().flatMap(name => VALUES_BY_TYPE[name] ?? []),
    ...(VALUES_BY_FORMAT[format] ?? []),
    ...(minimum === undefined ? [] : [minimum]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength === undefined ? [] : ['x'.repeat(maxLength + 1)]),
  ];
}

function listSchemaVariants(schema, path) {
  const { properties = {}, items, anyOf = [], oneOf = [] } = schema;
  return [
    ...listBadValues(schema).map(value => ({ path, value })),
    ...[...anyOf, ...oneOf].flatMap(option => listSchemaVariants(option, path)),
    ...Object.entries(properties).flatMap(([name, property]) =>
      listSchemaVariants(property, [...path, name]),
    ),
    ...(items ? listSchemaVariants(items, [...path, 0]) : []),
  ];
}

/**
 * For each position in each of `schemasByPart`, every bad or extreme value. A variant's
 * `applyTo(request)` returns a copy of a valid request with that one value replaced.
 */
export function generateVariants(schemasByPart) {
  const variants = Object.entries(schemasByPart)
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) =>
      listSchemaVariants(
        z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
        [part],
      ),
    )
    .map(({ path, value }) => ({
      path,
      label: `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`,
      applyTo: request =>
        set(
          { ...request, [path[0]]: cloneDeep(request[path[0]]) },
          path,
          value,
        ),
    }));
  return uniqBy(variants, variant => variant.label);
}

export function serializeJson(value) {
  return JSON.stringify(value).replace(
    /"(<\w+>)"/g,
    (text, key) => RAW_JSON[key] ?? text,
  );
}
