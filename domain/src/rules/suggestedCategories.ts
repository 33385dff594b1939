import type { Destination } from './access';

export const SUGGESTED_CATEGORIES: readonly { name: string; defaultDestination: Destination; phrases: string[] }[] = [
  {
    name: 'Suspicious person',
    defaultDestination: 'security',
    phrases: ['Someone is following me', 'Someone is trying doors', 'Someone is looking into cars'],
  },
  {
    name: 'Threat or assault',
    defaultDestination: 'security',
    phrases: ['I am in danger and cannot talk', 'Someone is being attacked', 'I saw a weapon', 'I am being harassed'],
  },
  {
    name: 'Medical',
    defaultDestination: 'security',
    phrases: ['Someone is unconscious', 'Someone is hurt', 'I need medical help'],
  },
  {
    name: 'Theft or damage',
    defaultDestination: 'security',
    phrases: ['A theft is happening now', 'My things were stolen', 'Someone is damaging property'],
  },
  {
    name: 'Fire or hazard',
    defaultDestination: 'security',
    phrases: ['I see smoke or fire', 'I smell gas', 'There is a chemical spill'],
  },
  {
    name: 'Building problem',
    defaultDestination: 'facilities',
    phrases: ['A light is out', 'A door will not lock', 'Water is leaking', 'The path is icy or blocked'],
  },
];
