import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { MoreMenu } from './MoreMenu';
import { PermissionList } from './PermissionList';

/** On a wide screen the menu stands at the left, and its permissions take the place beside it. */
export function MoreScreen() {
  const t = useTranslate();
  if (!useIsWide()) return <MoreMenu />;

  return (
    <Screen>
      <CompactBar title={t('settings.permissions.title')} />
      <OfflineBanner />
      <ScreenBody>
        <PermissionList />
      </ScreenBody>
    </Screen>
  );
}
