import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import { usePendingSetup } from '@/stores/pendingSetup';
import { DeletionSheet } from '../account/security/DeletionSheet';

export function DeleteCompany() {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const { api, account } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  async function deleteAndStartOver(password: string) {
    const { setupToken } = await api.company.delete.mutate({ password });
    usePendingSetup.setState({ setup: { setupToken, credentials: { email: user.email, password } } });
    await account.forget(user.id);
    router.replace('/set-up');
  }

  return (
    <>
      <RowGroup>
        <Row
          label={t('admin.company.delete')}
          detail={t('admin.company.deleteDetail')}
          tone="bad"
          leading={<IconDisc icon={Building} tone="bad" />}
          trailing={null}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      {isAsking && (
        <DeletionSheet
          label={t('admin.company.delete')}
          effect={t('admin.company.deleteEffect', { company: user.companyName })}
          onDelete={deleteAndStartOver}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
