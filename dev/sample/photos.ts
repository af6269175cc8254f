import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createRoom } from '@/backend/services/chat/createRoom';
import { markRead } from '@/backend/services/chat/marks';
import { MessageWriter } from '@/backend/services/chat/MessageWriter';
import type { ServiceContext } from '@/backend/services/context';
import { storeFile } from '@/backend/services/files/storing';
import { DAY } from '@/constants/time';
import { actAs } from './companies';

export async function addPhotos(present: ServiceContext) {
  const context = { ...present, now: () => new Date(present.now().getTime() - 3 * DAY) };
  const [hana, mina] = [await actAs(context, 'hana'), await actAs(context, 'mina')];
  const room = await createRoom(context, hana, { memberIds: [mina.id] });
  const content = createReadStream('dev/sample/whiteboard.png');
  const photo = await storeFile(context, hana.id, { name: '화이트보드.png', mime: 'image/png', content });
  const text = 'The whiteboard from this morning';
  await new MessageWriter(context).write(hana, {
    roomId: room.id,
    clientId: randomUUID(),
    text,
    attachmentId: photo.id,
  });
  await markRead(context, mina, room.id);
}
