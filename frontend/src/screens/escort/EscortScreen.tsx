export function EscortScreen(): null {
  return null;
}
