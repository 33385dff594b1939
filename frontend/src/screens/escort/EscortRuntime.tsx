export function EscortRuntime(): null {
  return null;
}
