import type { Destination } from './access';
import type { CategoryIcon } from './categoryIcons';

export const HELP_CATEGORY = 'Help now';
export const HELP_TEXT = 'I need help now';

interface Suggestion {
  name: string;
  defaultDestination: Destination;
  icon: CategoryIcon;
  urgent?: true;
  phrases: string[];
  urgentPhrases?: string[];
}

export const SUGGESTED_CATEGORIES: readonly Suggestion[] = [
  {
    name: 'Suspicious person',
    defaultDestination: 'security',
    icon: 'visibility',
    phrases: ['Someone is following me', 'Someone is trying doors', 'Someone is looking into cars'],
    urgentPhrases: ['Someone is following me'],
  },
  {
    name: 'Threat or assault',
    defaultDestination: 'security',
    icon: 'front-hand',
    urgent: true,
    phrases: ['I am in danger and cannot talk', 'Someone is being attacked', 'I saw a weapon', 'I am being harassed'],
  },
  {
    name: 'Medical',
    defaultDestination: 'security',
    icon: 'medical-services',
    urgent: true,
    phrases: ['Someone is unconscious', 'Someone is hurt', 'I need medical help'],
  },
  {
    name: 'Theft or damage',
    defaultDestination: 'security',
    icon: 'lock-open',
    phrases: ['A theft is happening now', 'My things were stolen', 'Someone is damaging property'],
    urgentPhrases: ['A theft is happening now'],
  },
  {
    name: 'Fire or hazard',
    defaultDestination: 'security',
    icon: 'local-fire-department',
    urgent: true,
    phrases: ['I see smoke or fire', 'I smell gas', 'There is a chemical spill'],
  },
  {
    name: 'Building problem',
    defaultDestination: 'facilities',
    icon: 'build',
    phrases: ['A light is out', 'A door will not lock', 'Water is leaking', 'The path is icy or blocked'],
  },
  { name: HELP_CATEGORY, defaultDestination: 'security', icon: 'sos', urgent: true, phrases: [HELP_TEXT] },
];
