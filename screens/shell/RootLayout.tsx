import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { KeyboardProvider } from '@/components/design-system/keyboard';
import { QuestionHost } from '@/components/design-system/QuestionHost';
import { ToastHost } from '@/components/design-system/ToastHost';
import { PlainStack } from '@/components/SplitStack';
import { PaletteProvider, usePalette } from '@/contexts/PaletteContext';
import { useServices } from '@/contexts/ServicesContext';
import { UserContext, WorkspaceContext } from '@/contexts/WorkspaceContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useBundledFonts } from '@/hooks/useBundledFonts';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useSystemLook } from '@/hooks/useSystemLook';
import { useOverlays } from '@/stores/overlays';

void SplashScreen.preventAutoHideAsync();

/** Android's screen reader knows no modal views, and would read on beneath a sheet. */
function BeneathOverlays({ children }: { children: ReactNode }) {
  const isCovered = useOverlays(({ coverCount }) => coverCount > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

function Frame() {
  const { isDark, colors, variables } = usePalette();
  const { left, right } = useSafeAreaInsets();
  const signIn = useSignInState();
  // An open sheet outlives its screen by one render, so at sign-out it must still find the user whom it was showing.
  const user = useLastPresent(signIn.user);
  const workspace = useLastPresent(useStore(useServices().current).workspace);
  const isReady = useBundledFonts() && signIn.restored;
  useSystemLook();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page, card: colors.card } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <UserContext value={user}>
        <WorkspaceContext value={workspace}>
          <View className="flex-1" style={variables}>
            <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
              <PortalProvider>
                <BeneathOverlays>{isReady && <PlainStack />}</BeneathOverlays>
                <QuestionHost />
              </PortalProvider>
              <ToastHost />
            </View>
          </View>
        </WorkspaceContext>
      </UserContext>
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <KeyboardProvider>
      <PaletteProvider>
        <Frame />
      </PaletteProvider>
    </KeyboardProvider>
  );
}
