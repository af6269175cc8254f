import type { Device } from '@/lib/device/Device';
import type { PermissionStatus } from '@/lib/device/permissions/DevicePermissions';
import type { Entry } from '@/types/contacts/files';

/** All invented. */
const SAMPLE: Entry[] = [
  { name: ['Ara Moon'], phone: ['010-5550-0101'] },
  { name: ['Bora Han'], phone: ['+82 10 5550 0141'] },
  { name: ['Chan-woo Baek'], email: ['chanwoo@baek.example'] },
  { name: ['Dentist'], phone: ['02-555-0190'] },
  { name: ['Eun-ji Noh'], phone: ['010-5550-0177'], orgName: ['Saebom Studio'] },
  { name: ['Sora (Daon)'], email: ['Sora@daon.example'] },
  { name: ['류원호'], phone: ['010-5550-0163'] },
];

export type StandInBook = { entries?: Entry[]; access?: PermissionStatus };

/** Gives a device that has no address book one in memory. */
export function standInAddressBook({ permissions }: Pick<Device, 'permissions'>, book: StandInBook) {
  const { entries = SAMPLE } = book;
  const access = async () => book.access ?? 'granted';
  return {
    permissions: {
      ...permissions,
      status: (name) => (name === 'contacts' ? access() : permissions.status(name)),
      request: (name) => (name === 'contacts' ? access() : permissions.request(name)),
    },
    addressBook: {
      read: async ({ offset, limit }) => entries.slice(offset, offset + limit),
      async add({ name, phones, emails, orgName }) {
        entries.push({ name: [name], phone: phones, email: emails, orgName: orgName ? [orgName] : [] });
      },
      widenAccess: async () => {},
    },
  } satisfies Partial<Device>;
}
