import { MINUTE, SECOND } from '@campus/domain/rules/time';
import { cleanUp } from '../services/cleanUp';
import { advanceEscorts } from '../services/escorts/escortActions';
import { sendDueMail } from '../services/mail';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [
  { name: 'escorts', everyMs: SECOND / 4, run: advanceEscorts },
  ...(['alarm', 'report', 'reply', 'alert'] as const).map((kind): Job => ({
    name: `${kind} mail`,
    everyMs: SECOND,
    run: (context) => sendDueMail(context, kind),
  })),
  { name: 'clean-up', everyMs: 10 * MINUTE, run: (context) => cleanUp(context).then(() => false) },
];
