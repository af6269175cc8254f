import { createGroup } from '@/backend/services/contacts/groups';
import { createContact } from '@/backend/services/contacts/saving';
import type { ServiceContext } from '@/backend/services/context';
import type { NewContact } from '@/types/contacts/contact';
import { actAs, PEOPLE, type Nickname } from './companies';

const linkedTo = (nickname: Nickname, orgName: string): NewContact => {
  const { displayName: name, email } = PEOPLE[nickname];
  return { type: 'person', name, email, orgName, linkEnabled: true };
};

/** All invented. */
export async function addContacts(context: ServiceContext) {
  const mina = await actAs(context, 'mina');
  const inGroup = async (name: string, scope: 'personal' | 'company') => ({
    groupIds: [(await createGroup(context, mina, { name, scope })).id],
    shared: scope === 'company',
  });
  const client = await inGroup('Clients', 'company');
  const supplier = await inGroup('Suppliers', 'company');
  const bank = await inGroup('Banks', 'personal');

  const books: Partial<Record<Nickname, NewContact[]>> = {
    mina: [
      { ...linkedTo('sora', 'Daon Foods'), ...client, phone: PEOPLE.sora.phone },
      { ...linkedTo('theo', 'Daon Foods') },
      {
        type: 'person',
        name: 'Bora Han',
        title: 'Loan officer',
        orgName: 'Miru Bank',
        phone: '010-5550-0141',
        ...bank,
      },
      { type: 'person', name: 'Sung-min Oh', title: 'Owner', orgName: 'Oh Bakery', phone: '010-5550-0143', ...client },
      { type: 'person', name: 'Tae-yang Cho', phone: '010-5550-0142' },
      {
        type: 'person',
        name: '김민수',
        title: '영업 과장',
        orgName: '누리결인쇄',
        phone: '010-5550-0144',
        ...supplier,
      },
      {
        type: 'corporation',
        name: 'Daon Foods',
        orgName: 'Daon Foods Co., Ltd.',
        representative: 'Yuna Kang',
        businessNumber: '123-45-67890',
        industry: 'Food wholesale',
        address: '12 Garak-ro, Songpa-gu, Seoul',
        phone: '02-555-0120',
        email: PEOPLE.yuna.email,
        memo: 'VAT is filed quarterly. The books close in December.',
        ...client,
      },
      {
        type: 'individualBusiness',
        name: 'Oh Bakery',
        representative: 'Sung-min Oh',
        businessNumber: '105-12-00003',
        industry: 'Bakery',
        ...client,
      },
      {
        type: 'corporation',
        name: '누리결인쇄',
        orgName: '(주)누리결인쇄',
        representative: '한서윤',
        industry: '인쇄',
        phone: '1588-0108',
        ...supplier,
      },
    ],
    jun: [{ type: 'person', name: '정하린', title: '법무사', phone: '031-555-0115', shared: true }],
    sora: [
      { ...linkedTo('mina', 'Hanul Tax'), shared: true },
      { type: 'corporation', name: 'Hanul Tax', representative: 'Mina Kim', industry: 'Accounting', shared: true },
    ],
  };

  for (const [nickname, contacts] of Object.entries(books)) {
    const owner = await actAs(context, nickname as Nickname);
    for (const contact of contacts) await createContact(context, owner, contact);
  }
}
