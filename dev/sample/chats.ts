import { randomUUID } from 'node:crypto';
import { createRoom } from '@/backend/services/chat/createRoom';
import { MessageWriter } from '@/backend/services/chat/MessageWriter';
import { markRead } from '@/backend/services/chat/marks';
import { reactToMessage } from '@/backend/services/chat/reviseMessage';
import type { ServiceContext } from '@/backend/services/context';
import { storeFile } from '@/backend/services/files/storing';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { actAs, type Nickname } from './companies';

type Touches = {
  file?: [name: string, content: string];
  quotesLast?: boolean;
  mentions?: Nickname;
  likedBy?: Nickname[];
};
type Line = [Nickname, string, Touches?];
type Chat = { title?: string; members: [Nickname, ...Nickname[]]; beganMsAgo: number; lines: Line[] };

const LEDGER = 'Date,Account,Amount\n12-03,Sales,4820000\n12-17,Purchases,-1935000\n';

const CHATS: Chat[] = [
  {
    members: ['mina', 'daeho'],
    beganMsAgo: 9 * DAY,
    lines: [
      ['daeho', '다온푸드 계약서를 공유 폴더에 올려 두었습니다.'],
      ['mina', '감사합니다. 월요일에 뵐게요.'],
    ],
  },
  {
    title: 'Office',
    members: ['daeho', 'mina', 'jun', 'hana'],
    beganMsAgo: 2 * DAY,
    lines: [
      ['daeho', 'The lift is being serviced on Friday morning, so please take the stairs.'],
      ['jun', 'Is the meeting room still free at two?'],
      ['mina', 'It is yours until four.'],
    ],
  },
  {
    members: ['theo', 'mina'],
    beganMsAgo: DAY,
    lines: [
      ['theo', 'Is our shipment to Hamburg zero-rated for VAT?'],
      ['mina', 'Yes, as long as you keep the export declaration. Send me a copy when it clears.'],
    ],
  },
  {
    title: 'Purchasing',
    members: ['yuna', 'sora', 'theo'],
    beganMsAgo: 5 * HOUR,
    lines: [
      ['theo', 'The sesame oil supplier wants 4% more from February.'],
      ['yuna', 'Ask for the old price if we sign for the whole year.'],
    ],
  },
  {
    title: 'Tax team',
    members: ['mina', 'jun', 'hana'],
    beganMsAgo: 2 * HOUR,
    lines: [
      ['mina', 'VAT returns are due on the 25th. Who is still waiting for receipts?'],
      ['jun', 'Only Oh Bakery. I will call them after lunch.'],
      ['hana', 'Mine are all in.'],
      ['hana', '@Mina Kim the draft for Daon is ready for review.', { mentions: 'mina' }],
    ],
  },
  { members: ['jun', 'mina'], beganMsAgo: 45 * MINUTE, lines: [['jun', 'Could you cover 3 pm for me?']] },
  {
    title: 'Daon year-end',
    members: ['mina', 'jun', 'sora'],
    beganMsAgo: 25 * MINUTE,
    lines: [
      ['mina', 'Hello Sora. Could you send the December ledger?'],
      ['sora', 'Here is the December ledger', { file: ['ledger-december.csv', LEDGER], likedBy: ['mina', 'jun'] }],
      ['jun', 'Got it, thank you.', { quotesLast: true }],
      ['sora', 'Do you need the stock count as well?'],
    ],
  },
];

export async function addChats(present: ServiceContext) {
  let time = 0;
  const context = { ...present, now: () => new Date(time) };
  const writer = new MessageWriter(context);

  for (const { title, members, beganMsAgo, lines } of CHATS) {
    time = present.now().getTime() - beganMsAgo;
    const [creator, ...others] = members;
    const memberIds: string[] = [];
    for (const other of others) memberIds.push((await actAs(context, other)).id);
    const room = await createRoom(context, await actAs(context, creator), { memberIds, title });

    let id: string | undefined;
    for (const [nickname, text, { file, quotesLast, mentions, likedBy = [] } = {}] of lines) {
      time += 3 * MINUTE;
      const sender = await actAs(context, nickname);
      const upload =
        file &&
        (await storeFile(context, sender.id, { name: file[0], mime: 'text/csv', content: [Buffer.from(file[1])] }));
      id = await writer.write(sender, {
        roomId: room.id,
        clientId: randomUUID(),
        text,
        attachmentId: upload?.id,
        replyToId: quotesLast ? id : undefined,
        mentionIds: mentions && [(await actAs(context, mentions)).id],
      });
      for (const liker of likedBy) {
        await reactToMessage(context, await actAs(context, liker), { id, emoji: '👍', on: true });
      }
      await markRead(context, sender, room.id);
    }
  }
}
