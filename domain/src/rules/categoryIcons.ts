/** The Material icons that a category can have. */
export const CATEGORY_ICONS = [
  'report',
  'sos',
  'visibility',
  'front-hand',
  'medical-services',
  'local-fire-department',
  'lock-open',
  'build',
  'lightbulb',
  'water-drop',
  'ac-unit',
  'directions-car',
  'pedal-bike',
  'volume-up',
  'pets',
  'accessible',
  'favorite',
  'search',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export const DEFAULT_CATEGORY_ICON: CategoryIcon = 'report';
