import { usePathname, useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ScrollView, View } from 'react-native';
import { Mark } from '@/components/design-system/Mark';
import { Touchable } from '@/components/design-system/Touchable';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCanAdminister } from '@/hooks/account/useCanAdminister';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { forgetOrigins } from '@/lib/tabOrigins';
import { SearchButton } from './SearchButton';
import { TabButton } from './TabButton';
import { TABS, type Tab } from './tabs';

/** The tab bar on a phone, and the rail on a desktop. */
export function TabNavigation({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const pathname = usePathname();
  const isWide = useIsWide();
  const hasAdminTab = useCanAdminister() && isWide;
  const tabs = TABS.filter((tab) => tab.route !== 'admin' || hasAdminTab);
  const activeRoute = state.routes[state.index]?.name;

  /** Another tab opens where it was left; the open one goes back to its first screen. */
  function open(tab: Tab) {
    forgetOrigins();
    if (tab.route !== activeRoute) navigation.navigate(tab.route);
    else if (pathname !== tab.path) router.dismissTo(tab.path);
  }

  const buttons = tabs.map((tab) => (
    <TabButton
      key={tab.route}
      tab={tab}
      isActive={tab.route === activeRoute}
      onPress={() => open(tab)}
      className={isWide ? 'w-20' : 'flex-1'}
    />
  ));

  if (isWide) {
    return (
      <View
        role="navigation"
        className="border-r border-outline bg-card"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView contentContainerClassName="grow items-center gap-3 px-0.5 py-4">
          <Mark size={40} />
          <View role="tablist" className="grow gap-1">
            {buttons}
          </View>
          <SearchButton />
          <Touchable
            label={t('account.profile.title')}
            onPress={() => router.navigate('/more/profile', { withAnchor: true })}
            className="p-0.5"
          >
            <PersonAvatar person={user} />
          </Touchable>
        </ScrollView>
      </View>
    );
  }

  // Inner screens take the whole phone.
  if (!tabs.some((tab) => tab.path === pathname)) return null;
  return (
    <View role="tablist" className="flex-row border-t border-outline bg-card" style={{ paddingBottom: insets.bottom }}>
      {buttons}
    </View>
  );
}
