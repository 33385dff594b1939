import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, takes files that are pasted or dropped anywhere on the focused screen. */
export function usePhotoDrop(onUris: (uris: string[]) => void, enabled = true): void {
  const active = useIsFocused() && enabled && Platform.OS === 'web';
  const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    if (!transfer?.files.length) return;
    event.preventDefault();
    onUris([...transfer.files].map((file) => URL.createObjectURL(file)));
  });

  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('paste', (event) => take(event, event.clipboardData), { signal });
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
    document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [active]);
}
