export const listedRoom = async (member, roomId) =>
  (await member.api.rooms.list.query()).items.find(({ id }) => id === roomId);
