export function useAccessGate() {
  return (action: () => void) => () => action();
}
