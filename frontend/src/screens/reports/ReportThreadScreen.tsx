export function ReportThreadScreen(): null {
  return null;
}
