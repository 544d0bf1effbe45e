export function progressPercent(total: number, targetWords: number | null): number | null {
  return targetWords === null ? null : Math.min(100, Math.max(0, (total * 100) / targetWords));
}
