export function ConsoleScreen(): null {
  return null;
}
