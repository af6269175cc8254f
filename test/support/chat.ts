/** The latest page of a room as this member gets it, oldest first. */
export const historyOf = async (member, roomId) => (await member.api.messages.list.query({ roomId })).items.reverse();

export const listedRoom = async (member, roomId) =>
  (await member.api.rooms.list.query()).items.find(({ id }) => id === roomId);
