export function DeskRuntime(): null {
  return null;
}
