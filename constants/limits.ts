/** Lengths count code points after NFC. */
export const LIMITS = {
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  nameLength: 60,
  titleLength: 60,
  phoneLength: 30,
  invitationsPerCall: 200,
  roomTitleLength: 50,
  groupMaxMembers: 100,
  messageLength: 2000,
  messagesPerPage: 50,
  roomsPerPage: 100,
} as const;
