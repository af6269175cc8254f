import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT_GROWTH } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';
import { ArrowKeys } from './ArrowKeys';
import { IconButton } from './IconButton';
import { AboveKeyboard, SheetScroller } from './keyboard';
import { Overlay } from './Overlay';
import { Rise } from './Rise';

const DIALOG = { maxWidth: 460, listHeight: 600 };

type SheetProps = {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** The content is a list that scrolls by itself, so the sheet takes a fixed height. */
  holdsList?: boolean;
  children?: ReactNode;
};

/** Rises from the bottom, or stands centred on a wide screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, holdsList, children }: SheetProps) {
  const t = useTranslate();
  const isWide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const size = {
    width: '100%',
    maxWidth: isWide ? DIALOG.maxWidth : undefined,
    maxHeight: '92%',
    height: holdsList ? DIALOG.listHeight : undefined,
  } as const;

  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard>
        <View
          className={classes('flex-1 items-center', isWide ? 'justify-center' : 'justify-end')}
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
            className="absolute inset-0 bg-scrim opacity-60"
          />
          <Rise from={isWide ? 12 : 120} style={size}>
            <View
              className={classes(
                'shrink grow overflow-hidden bg-card',
                isWide ? 'rounded-card border border-inset' : 'rounded-t-card',
              )}
              style={{ paddingBottom: isWide ? 0 : bottom }}
            >
              {!isWide && <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />}
              <View className="flex-row items-center py-2 pl-4 pr-2">
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  maxFontSizeMultiplier={TEXT_GROWTH.limited}
                  className="flex-1 py-1.5"
                >
                  {title}
                </AppText>
                <IconButton icon={X} tone="secondary" label={t('common.close')} onPress={() => onClose()} />
              </View>
              {holdsList ? (
                <View className="flex-1">
                  <ArrowKeys>{children}</ArrowKeys>
                </View>
              ) : (
                <SheetScroller keyboardShouldPersistTaps="handled" contentContainerClassName="pb-2">
                  {children}
                </SheetScroller>
              )}
              {footer && <View className="gap-3 p-4">{footer}</View>}
            </View>
          </Rise>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}
