import { skipToken, useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import type { AddressBook } from '@/lib/device/addressBook/AddressBook';
import { planExport, planImport } from '@/services/contacts/phoneTransfers';
import { Awaiting } from '../Awaiting';
import { TransferPicker } from './TransferPicker';

const PLANNERS = { import: planImport, export: planExport };

type PhoneTransferProps = { direction: keyof typeof PLANNERS };

function PhoneTransfer({ direction }: PhoneTransferProps) {
  const t = useTranslate();
  const goBack = useGoBack('/contacts');
  const openSettings = useOpenSettings();
  const { api, device } = useServices();
  const { contacts } = useWorkspace();
  const { status, isAllowed, isDenied, request } = usePermission('contacts');
  useEffect(() => void request(), [request]);

  const makePlan = async (addressBook: AddressBook) =>
    PLANNERS[direction]({ api, addressBook, book: await contacts.latest(), runId: device.randomId() });

  const { addressBook } = device;
  const plan = useQuery({
    queryKey: ['phone-transfer', direction, status],
    queryFn: addressBook && isAllowed ? () => makePlan(addressBook) : skipToken,
    // Read once for each visit, or a reconnection would undo the user's ticks.
    staleTime: 'static',
    gcTime: 0,
  });
  if (!addressBook) return <Redirect href="/contacts/from-file" />;

  const title = t(`contacts.${direction}.phone`);
  const chooseMore =
    status === 'limited'
      ? {
          label: t('contacts.phone.chooseMore'),
          onPress: () => addressBook.widenAccess().then(() => plan.refetch(), openSettings),
        }
      : undefined;

  if (plan.data?.rows.length) {
    return (
      <TransferPicker key={plan.dataUpdatedAt} title={title} direction={direction} {...plan.data}>
        <Banner icon={Lock} tone="link" message={t(`contacts.${direction}.note`)} />
        {chooseMore && (
          <Banner
            icon={BookUser}
            tone="link"
            message={t('contacts.phone.limited')}
            action={<Button kind="link" {...chooseMore} />}
          />
        )}
      </TransferPicker>
    );
  }

  function renderWithoutRows() {
    const settings = { label: t('common.permission.openSettings'), onPress: openSettings };
    if (isDenied)
      return (
        <EmptyState
          icon={Lock}
          title={t('contacts.phone.deniedTitle')}
          message={t('contacts.phone.denied')}
          action={settings}
        />
      );
    if (!plan.data) return <Awaiting query={plan} />;
    const action = direction === 'import' ? chooseMore : undefined;
    const message = t(action ? 'contacts.phone.limited' : `contacts.${direction}.empty`);
    return <EmptyState icon={BookUser} title={t('contacts.phone.emptyTitle')} message={message} action={action} />;
  }

  return (
    <Screen>
      <CompactBar title={title} onClose={goBack} />
      {renderWithoutRows()}
    </Screen>
  );
}

export const PhoneImportScreen = () => <PhoneTransfer direction="import" />;
export const PhoneExportScreen = () => <PhoneTransfer direction="export" />;
