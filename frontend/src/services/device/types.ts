import type { Watched } from '@/utils/signal';

export interface DeskSound {
  /** A browser plays nothing until the user has clicked or typed in the page. */
  blocked: Watched<boolean>;
  chime: () => void;
  /** Sounds until the returned function is called. */
  siren: () => () => void;
}
