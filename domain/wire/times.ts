import { z } from 'zod';

import { isInstant } from '../field-rules';

const isoTime = z.iso.datetime();

/** A time that cannot be read becomes NaN, so that its field's own rule names it. */
export const decodeTime = (text: unknown) =>
  isoTime.safeParse(text).success ? Date.parse(text as string) : NaN;
export const encodeTime = (time: unknown) => new Date(time as number).toISOString();

/** Converts the fields of `shape` that are declared as instants: ISO 8601 on the wire, milliseconds here. */
export function timeCodec(shape: Record<string, z.ZodType>) {
  const names = Object.keys(shape).filter((name) => isInstant(shape[name]!));
  function convert(value: object, change: (time: unknown) => unknown) {
    const fields: Record<string, unknown> = { ...value };
    for (const name of names) if (fields[name] != null) fields[name] = change(fields[name]);
    return fields;
  }
  return {
    encode: (value: object) => convert(value, encodeTime),
    /** Lets a schema whose times are milliseconds read the wire's form. */
    decoding: <Schema extends z.ZodType>(schema: Schema) =>
      z.preprocess(
        (value) =>
          typeof value === 'object' && value !== null && !Array.isArray(value)
            ? convert(value, decodeTime)
            : value,
        schema,
      ),
  };
}
