/** Logs where and what kind, but not the message: a driver's message can quote an address or a note. */
export function logFailure(what: string, error: unknown): void {
  const { name = 'Error', code = '', stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  console.error([`${what} failed: ${name} ${code}`.trim(), ...frames].join('\n'));
}
