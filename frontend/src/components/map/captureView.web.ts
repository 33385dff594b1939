import type * as native from './captureView';

export const captureView: typeof native.captureView = async (view) => {
  // It brings html2canvas, which only a check-in needs.
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'data-uri' });
};
