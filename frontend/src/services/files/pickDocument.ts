import { getDocumentAsync } from 'expo-document-picker';
import type { FilePart } from '../api/client';

export interface PickedDocument {
  name: string;
  bytes: number | undefined;
  part: FilePart;
}

/** Any type may be chosen, because phones know no type for GeoJSON and would grey it out. Null if cancelled. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) return null;
  const { name, size, uri, file, mimeType = 'application/octet-stream' } = asset;
  return { name, bytes: size, part: file ?? { uri, name, type: mimeType } };
}
