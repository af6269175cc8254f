import { sql } from 'drizzle-orm';
import type { ServiceContext } from '@/backend/services/context';
import type { MailServer } from '../standIns/mailServer';
import { addCalendars } from './calendars';
import { addChats } from './chats';
import { addClients } from './clients';
import { addCompanies } from './companies';
import { addInvitations } from './invitations';
import { addPhotos } from './photos';
import { addContacts } from './contacts';

const PARTS: Record<string, (context: ServiceContext, mailServer: MailServer) => Promise<void>> = {
  companies: addCompanies,
  invitations: addInvitations,
  chats: addChats,
  photos: addPhotos,
  contacts: addContacts,
  calendars: addCalendars,
  clients: addClients,
};

/** Adds each part that the database does not have yet, whole or not at all, through the real services. */
export async function addSampleData(context: ServiceContext, mailServer: MailServer) {
  for (const [name, addPart] of Object.entries(PARTS)) {
    await context.db.transaction(async (tx) => {
      const claimed = await tx.execute(sql`insert into dev.sample_parts values (${name}) on conflict do nothing`);
      if (claimed.rowCount) await addPart({ ...context, db: tx }, mailServer);
    });
  }
}
