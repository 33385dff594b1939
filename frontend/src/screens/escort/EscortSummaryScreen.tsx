export function EscortSummaryScreen(): null {
  return null;
}
