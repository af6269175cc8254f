import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TEXT_GROWTH } from '@/constants/tokens';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { AppText } from './AppText';
import { Fade } from './Card';
import { IconButton } from './IconButton';
import { useArrivalFocus } from './useArrivalFocus';

type CompactBarProps = {
  title: string;
  subtitle?: string;
  /** Shows an arrow. */
  onBack?(): void;
  /** Shows a cross, for a screen that makes or edits something. */
  onClose?(): void;
  actions?: ReactNode;
};

export function CompactBar({ title, subtitle, onBack, onClose, actions }: CompactBarProps) {
  const t = useTranslate();
  const arrival = useArrivalFocus(!!(onBack ?? onClose));
  const { top } = useSafeAreaInsets();
  return (
    <View {...arrival} className="border-b border-outline web:outline-none" style={{ paddingTop: top }}>
      <Fade />
      <View className="min-h-16 flex-row items-center px-1.5 py-1">
        {onBack && <IconButton icon={ArrowLeft} tone="main" label={t('common.back')} onPress={() => onBack()} />}
        {onClose && <IconButton icon={X} tone="main" label={t('common.close')} onPress={() => onClose()} />}
        <View className={classes('flex-1 pr-2', onBack || onClose ? 'pl-0.5' : 'pl-2.5')}>
          {!!title && (
            <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.slight}>
              {title}
            </AppText>
          )}
          {!!subtitle && (
            <AppText variant="detail" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH.slight}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
