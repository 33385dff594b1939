export function EscortsDesk(): null {
  return null;
}
