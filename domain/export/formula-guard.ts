/**
 * Text that a spreadsheet would run gets an apostrophe in front. So does such text after apostrophes of the
 * writer's own, which keeps the step reversible. The library's own pattern misses text of several lines.
 */
export const FORMULA = /^'*(\s*[=+\-@]|[\t\r])/;

/** The text of an exported cell as it was typed. */
export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
