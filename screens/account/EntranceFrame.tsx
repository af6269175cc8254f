import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/design-system/AppText';
import { Fade } from '@/components/design-system/Card';
import { Mark } from '@/components/design-system/Mark';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { LanguageSwitch } from './LanguageSwitch';

type EntranceFrameProps = {
  title: string;
  message: string;
  footer?: ReactNode;
  /** The second half of the card, on a wide screen. */
  aside?: ReactNode;
  children: ReactNode;
};

/** The page around every form that comes before sign-in. */
export function EntranceFrame({ title, message, footer, aside, children }: EntranceFrameProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const { top } = useSafeAreaInsets();
  const hasAside = isWide && !!aside;
  return (
    <Screen>
      <View style={{ height: top }} />
      <ScreenBody className={hasAside ? 'web:max-w-4xl' : undefined}>
        <View
          className={classes(
            'w-full grow gap-5 self-center',
            hasAside ? 'max-w-[780px]' : 'max-w-md',
            isWide ? 'justify-center' : 'px-2',
            !isWide && !isShort && 'pt-12',
          )}
        >
          <View className={classes('flex-row items-center gap-3', isWide ? 'justify-center' : 'justify-between')}>
            <Mark size={isWide || isShort ? 48 : 64} />
            {isWide ? <AppText variant="title">{t('common.appName')}</AppText> : <LanguageSwitch />}
          </View>
          <View className={isWide ? 'flex-row overflow-hidden rounded-card bg-card web:shadow-floating' : 'grow'}>
            <View className={classes('gap-4', isWide && 'flex-1 p-9')}>
              <View className="gap-1">
                <AppText role="heading" variant={isWide ? 'lead' : 'title'}>
                  {title}
                </AppText>
                <AppText tone="secondary">{message}</AppText>
              </View>
              {children}
            </View>
            {hasAside && (
              <View className="flex-1 justify-center border-l border-inset p-9">
                <Fade diagonal />
                {aside}
              </View>
            )}
          </View>
          <View className="items-center">{footer}</View>
        </View>
      </ScreenBody>
      {isWide && (
        <View className="absolute right-4 mt-3" style={{ top }}>
          <LanguageSwitch />
        </View>
      )}
    </Screen>
  );
}
