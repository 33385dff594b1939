import type { Destination, Side } from '../rules/access';
import type { ReportStatus } from '../rules/status';
import type { Alert } from '../schemas/alert';
import type { Escort, EscortPoint } from '../schemas/escort';

interface OrgHint {
  orgId: string;
}

/** Report events carry no text and no names: HTTP is the truth, and decides who may read what. */
interface ReportHint extends OrgHint {
  reportId: string;
}

interface EscortHint extends OrgHint {
  escortId: string;
}

/** Which side of a report a copy of the event is for. Someone on both sides gets both copies. */
interface Sided {
  audience: Side;
}

/** An escort's room is its walker and its security desk. Only the desk's copy is a call to act. */
interface EscortSided {
  audience: 'walker' | 'desk';
}

/** Everything that the server emits, by name. Writes go over HTTP. */
export interface EventPayloads {
  'report:new': ReportHint & Sided & { destination: Destination };
  'report:status': ReportHint & Sided & { status: ReportStatus };
  /** A photo, a late fix, a first sight by staff, or a read mark. */
  'report:updated': ReportHint & Sided;
  'report:handover': ReportHint & Sided & { destination: Destination };
  'report:withdrawn': ReportHint & Sided;
  'message:new': ReportHint & Sided & { messageId: string; from: Side };
  /** The whole alert, so that thousands of phones need not ask for it. */
  'alert:new': Alert & { alertId: string };
  'alert:ended': Alert & { alertId: string };
  'escort:status': EscortHint & { status: Escort['status'] };
  'escort:point': EscortHint & EscortSided & { point: EscortPoint };
  'escort:alarm': EscortHint & EscortSided;
  'escort:signal_lost': EscortHint & EscortSided;
  /** The organization's settings, categories or places changed. */
  'org:updated': OrgHint;
  /** This user joined, left or has a new role. */
  'membership:changed': OrgHint;
  /** A member has a new name, or deleted their account. It does not say who. */
  'names:changed': OrgHint;
}

export type EventName = keyof EventPayloads;
export type ServerEvents = { [Name in EventName]: (payload: EventPayloads[Name]) => void };

/** All that a client emits. */
export interface ClientEvents {
  /** Is answered at once, which shows that the connection is alive. */
  probe: (answer: () => void) => void;
}
