export type Tone = 'brand' | 'danger' | 'safe' | 'caution' | 'neutral';

interface ToneColors {
  /** A filled ground, and the text that stands on it. */
  solid: string;
  onSolid: string;
  /** Text and icons on the page, a card or `tint`. */
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  fill: string;
  hairline: string;
  outline: string;
  ink: string;
  muted: string;
  alarmGround: string;
  backdrop: string;
  /** Around the camera's view and a photo at full size. */
  stage: string;
  onStage: string;
  shadow: string;
}

const WHITE = '#FFFFFF';
const INK = '#111827';

export const light: Colors = {
  page: '#F9FAFB',
  card: WHITE,
  fill: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#868E9C',
  ink: INK,
  muted: '#4B5563',
  alarmGround: '#A51230',
  backdrop: 'rgba(17, 24, 39, 0.6)',
  stage: '#000000',
  onStage: WHITE,
  shadow: '0 4px 12px rgba(17, 24, 39, 0.08)',
  brand: { solid: '#2D5AF0', onSolid: WHITE, text: '#1E40AF', tint: '#EAEFFE' },
  danger: { solid: '#C41E3A', onSolid: WHITE, text: '#A51230', tint: '#FCECEF' },
  safe: { solid: '#047857', onSolid: WHITE, text: '#065F46', tint: '#E3F7EF' },
  caution: { solid: '#F59E0B', onSolid: INK, text: '#92400E', tint: '#FEF4E0' },
  neutral: { solid: '#4B5563', onSolid: WHITE, text: '#374151', tint: '#F3F4F6' },
};

export const dark: Colors = {
  ...light,
  page: '#0B1020',
  card: '#161C2E',
  fill: '#222A40',
  hairline: '#2C3550',
  outline: '#7A849C',
  ink: '#F3F4F6',
  muted: '#AEB6C6',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 4px 12px rgba(0, 0, 0, 0.4)',
  brand: { ...light.brand, text: '#A5BBFF', tint: '#1B2750' },
  danger: { ...light.danger, text: '#FFA3B1', tint: '#3B1622' },
  safe: { ...light.safe, text: '#6EE7B7', tint: '#0E3029' },
  caution: { ...light.caution, text: '#FCD34D', tint: '#37290E' },
  neutral: { ...light.neutral, text: '#D1D5DB', tint: '#222A40' },
};
