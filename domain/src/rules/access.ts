export const ROLES = ['reporter', 'dispatcher', 'facilities', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const DESTINATIONS = ['security', 'facilities'] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** The two ends of a report's thread. */
export const SIDES = ['reporter', 'desk'] as const;
export type Side = (typeof SIDES)[number];

const DESKS: Record<Role, readonly Destination[]> = {
  reporter: [],
  dispatcher: ['security'],
  facilities: ['facilities'],
  admin: DESTINATIONS,
};

export const DESK_NAMES: Record<Destination, string> = { security: 'Security', facilities: 'Facilities' };
export const DELETED_USER_NAME = 'Deleted user';
export const HIDDEN_REPORTER_NAME = 'Name hidden';

export function desksOf(role: Role): readonly Destination[] {
  return DESKS[role];
}

export function isStaff(role: Role): boolean {
  return DESKS[role].length > 0;
}

export function worksAt(role: Role, desk: Destination): boolean {
  return DESKS[role].includes(desk);
}

/** Watching escorts and sending alerts belong to the security desk. */
export function isSecurityStaff(role: Role): boolean {
  return worksAt(role, 'security');
}

export function otherDesk(desk: Destination): Destination {
  return desk === 'security' ? 'facilities' : 'security';
}
