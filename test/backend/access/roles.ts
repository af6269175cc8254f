/**
 * At Hanul: the owner of a group, contacts and a calendar; an editor and a viewer of that calendar, both in the group;
 * a colleague who has left the group and lost the calendar; an admin; and a former member, who had what the editor has.
 * At Daon: an outsider who is in the group, and a stranger, who is Daon's admin.
 */
export const HANUL = ['owner', 'editor', 'viewer', 'colleague', 'admin'];
const DAON = ['outsider', 'stranger'];
export const MEMBERS = [...HANUL, ...DAON];
export const ANYONE = [...MEMBERS, 'former', 'signedOut'];

export const OWNER = ['owner'];
export const ADMINS = ['admin', 'stranger'];
export const IN_GROUP = ['owner', 'editor', 'viewer', 'outsider'];
export const EDITORS = ['owner', 'editor'];
export const READERS = [...EDITORS, 'viewer'];
export const INVITEES = ['viewer', 'outsider'];
export const AT_MEETING = [...READERS, 'outsider'];

export const except = (roles, leftOut) => roles.filter((role) => !leftOut.includes(role));

/** The viewer joined the group later. */
export const FIRST_IN_GROUP = except(IN_GROUP, ['viewer']);

// Audiences that depend on who calls.
export const CALLER = (role) => [role];
export const CALLERS_COMPANY = (role) => (HANUL.includes(role) ? HANUL : DAON);
export const CALLERS_PARTNERS = (role) => (IN_GROUP.includes(role) ? IN_GROUP : [role]);
