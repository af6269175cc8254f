import { Tabs } from 'expo-router/js-tabs';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useIsWide } from '@/hooks/useIsWide';
import { LowerTrustNotice } from '../account/qr/LowerTrustNotice';
import { SignInScreen } from '../account/SignInScreen';
import { CalendarKeeper } from '../calendar/CalendarKeeper';
import { ColleaguesKeeper } from '../contacts/ColleaguesKeeper';
import { NotificationKeeper } from '../notifications/NotificationKeeper';
import { OneSearchHost } from '../search/OneSearchHost';
import { StorageFailedScreen } from './StorageFailedScreen';
import { TabNavigation } from './TabNavigation';
import { TABS } from './tabs';
import { TabScene } from './TabScene';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

/** Signed out, every address shows sign-in in place, so a pasted link still lands where it should afterwards. */
export function MemberLayout() {
  const { user, isOutdated, hasStorageFailed } = useSignInState();
  const { workspace } = useStore(useServices().current);
  const isWide = useIsWide();

  if (hasStorageFailed) return <StorageFailedScreen />;
  if (!user) return <SignInScreen />;
  if (isOutdated) return <UpdateRequiredScreen />;
  if (!workspace) return null;
  return (
    <>
      <CalendarKeeper key={`calendar-${user.id}`} />
      <ColleaguesKeeper key={`colleagues-${user.id}`} />
      <NotificationKeeper key={`notifications-${user.id}`} />
      <OneSearchHost key={`search-${user.id}`} />
      <LowerTrustNotice />
      <Tabs
        key={user.id}
        backBehavior="history"
        tabBar={(props) => <TabNavigation {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </>
  );
}
