export function ReportFormScreen(): null {
  return null;
}
