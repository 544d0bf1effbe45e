/** The fields of `after` that differ from `before`: all that a save may write over another device's work. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const differs = (name: keyof Fields) => JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  return Object.fromEntries(
    Object.entries(after).filter(([name]) => differs(name as keyof Fields)),
  ) as Partial<Fields>;
}
