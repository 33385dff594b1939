import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function captureView(view: RefObject<View | null>): Promise<string> {
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS answers with a bare path.
  return file.startsWith('/') ? `file://${file}` : file;
}
