import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen } from '@/components/design-system/Screen';
import { Segments } from '@/components/design-system/Segments';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCanAdminister } from '@/hooks/account/useCanAdminister';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { MissingPageScreen } from '../shell/MissingPageScreen';
import { ActivityLog } from './ActivityLog';
import { CompanySettings } from './CompanySettings';
import { Invitations } from './Invitations';
import { Members } from './Members';

const SECTIONS = ['members', 'invitations', 'company', 'log'] as const;

/** The tab stays mounted while people join and other admins act, so each look at a section asks again. */
function useFreshCompanyData(section: string) {
  const { trpc, queryClient } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void queryClient.invalidateQueries(trpc.company.pathFilter(), { cancelRefetch: false });
  }, [isFocused, section, queryClient, trpc]);
}

export function AdminScreen() {
  const t = useTranslate();
  const router = useRouter();
  const { companyName } = useUser();
  const isWide = useIsWide();
  const canAdminister = useCanAdminister();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'members';
  useFreshCompanyData(section);

  if (!canAdminister) return <MissingPageScreen />;
  return (
    <Screen>
      <CompactBar
        title={t('admin.title')}
        subtitle={companyName}
        onBack={isWide ? undefined : () => router.navigate('/more')}
      />
      <View className="border-b border-outline bg-card">
        <View className="w-full max-w-2xl self-center px-4 py-2">
          <Segments
            label={t('admin.title')}
            options={SECTIONS.map((value) => ({ value, label: t(`admin.sections.${value}`) }))}
            value={section}
            onChange={(chosen) => router.setParams({ section: chosen })}
          />
        </View>
      </View>
      <OfflineBanner />
      {section === 'members' && <Members />}
      {/* The forms are hidden rather than removed, so that what was typed survives a look at another section. */}
      <View className={section === 'invitations' ? 'flex-1' : 'hidden'}>
        <Invitations />
      </View>
      <View className={section === 'company' ? 'flex-1' : 'hidden'}>
        <CompanySettings />
      </View>
      {section === 'log' && <ActivityLog />}
    </Screen>
  );
}
