import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design-system/AppText';
import { Mark } from '@/components/design-system/Mark';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';

type EntranceFrameProps = { title: string; message: string; footer?: ReactNode; children: ReactNode };

/** The page around every form that comes before sign-in. */
export function EntranceFrame({ title, message, footer, children }: EntranceFrameProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{ height: top }} />
      <ScreenBody>
        <View className={classes('w-full max-w-md grow gap-5 self-center', isWide ? 'justify-center' : 'px-2 pt-12')}>
          <View className={classes('flex-row items-center gap-3', isWide && 'justify-center')}>
            <Mark size={isWide ? 48 : 64} />
            {isWide && <AppText variant="title">{t('common.appName')}</AppText>}
          </View>
          <View className={classes('gap-4', isWide ? 'rounded-card bg-card p-9 web:shadow-floating' : 'grow')}>
            <View className="gap-1">
              <AppText role="heading" variant={isWide ? 'lead' : 'title'}>
                {title}
              </AppText>
              <AppText tone="secondary">{message}</AppText>
            </View>
            {children}
          </View>
          <View className="items-center">{footer}</View>
        </View>
      </ScreenBody>
    </Screen>
  );
}
