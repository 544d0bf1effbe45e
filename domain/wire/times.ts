import { z } from 'zod';

const isoTime = z.iso.datetime();
const isTimeField = (name: string) => name.endsWith('At') || name === 'purgedThrough';

/** JSON for the wire, where times are ISO 8601 and not the milliseconds used everywhere else. */
export function toWireJson(body: unknown): string {
  return JSON.stringify(body, (name, value) =>
    typeof value === 'number' && isTimeField(name) ? new Date(value).toISOString() : value,
  );
}

function readTime(value: unknown): unknown {
  if (value === null) return null;
  const { data } = isoTime.safeParse(value);
  return data === undefined ? NaN : Date.parse(data);
}

/** Lets an object schema whose times are milliseconds read the wire's form of that object. */
export function fromWire<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    const fields: Record<string, unknown> = { ...value };
    for (const name of Object.keys(fields).filter(isTimeField)) fields[name] = readTime(fields[name]);
    return fields;
  }, schema);
}
