export function AlertsRuntime(): null {
  return null;
}
