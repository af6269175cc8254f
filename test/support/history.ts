/** All that a member can see of a room, oldest first. */
export async function wholeHistory(member, roomId) {
  const messages = [];
  for (let cursor; cursor !== null;) {
    const page = await member.api.messages.list.query({ roomId, cursor });
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages.reverse();
}
