export function HomeAlertBanner(): null {
  return null;
}
