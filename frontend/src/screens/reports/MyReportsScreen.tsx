export function MyReportsScreen(): null {
  return null;
}
