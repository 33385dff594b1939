export function PasskeysScreen(): null {
  return null;
}
