export function HomeEscortCard(): null {
  return null;
}
