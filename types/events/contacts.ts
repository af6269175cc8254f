import * as z from 'zod';
import { contactSchema } from '../contacts/contact';

export const contactEvents = [
  z.object({ type: z.literal('contact.updated'), id: z.string(), fields: contactSchema.partial() }),
  // Contacts or groups were added, edited or removed: revalidate the book.
  z.object({ type: z.literal('contacts.changed') }),
] as const;
