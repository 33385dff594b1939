import type { StoreApi } from 'zustand/vanilla';

export interface DeskSound {
  /** A browser plays nothing until the user has clicked or typed in the page. */
  blocked: StoreApi<boolean>;
  chime: () => void;
  /** Sounds until the returned function is called. */
  siren: () => () => void;
}
