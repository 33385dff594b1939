export function ComposeAlert(): null {
  return null;
}
