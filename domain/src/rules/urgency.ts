import type { Destination } from './access';
import { OPEN_STATUSES, type ReportStatus } from './status';
import { HELP_CATEGORY } from './suggestedCategories';
import { foldForSearch } from './text';

/** Whether a report in this category, with this text, is urgent without anyone saying so. */
export function isUrgentByItself(
  category: { urgent: boolean; urgentPhrases: readonly string[] },
  text: string,
): boolean {
  const said = foldForSearch(text);
  return category.urgent || category.urgentPhrases.some((phrase) => said.includes(foldForSearch(phrase)));
}

/** Urgency counts until the report is resolved. */
export function isStillUrgent({ urgent, status }: { urgent: boolean; status: ReportStatus }): boolean {
  return urgent && OPEN_STATUSES.includes(status);
}

interface Candidate {
  name: string;
  active: boolean;
  urgent: boolean;
  defaultDestination: Destination;
}

/** Where "I need help now" is filed: under its own category, or else the first urgent one for security. */
export function helpCategoryAmong<Category extends Candidate>(categories: readonly Category[]): Category | undefined {
  const active = categories.filter((category) => category.active);
  return (
    active.find(({ name }) => name.toLowerCase() === HELP_CATEGORY.toLowerCase()) ??
    active.find(({ urgent, defaultDestination }) => urgent && defaultDestination === 'security')
  );
}
