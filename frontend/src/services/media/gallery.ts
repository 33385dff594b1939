import * as ImagePicker from 'expo-image-picker';

/** The system's picker, which needs no permission. Resolves to file URIs, or none if cancelled. */
export async function pickFromGallery(atMost: number): Promise<string[]> {
  // To the picker, a limit of zero means no limit.
  if (atMost < 1) return [];
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: atMost > 1,
    selectionLimit: atMost,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Android may destroy the app while its picker is open. The choice then waits here. */
export async function recoverPicked(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.map(({ uri }) => uri) ?? []) : [];
}
