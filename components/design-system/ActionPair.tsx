import { View } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { Button, type ButtonProps } from './Button';

type ActionPairProps = { cancelLabel?: string; onCancel(): void; action: ButtonProps };

/** The footer of a form or sheet: Cancel at one third, the action at two thirds. */
export function ActionPair({ cancelLabel, onCancel, action }: ActionPairProps) {
  const t = useTranslate();
  return (
    <View className="flex-row gap-3">
      <Button kind="outlined" label={cancelLabel ?? t('common.cancel')} onPress={() => onCancel()} className="flex-1" />
      <Button {...action} className="flex-[2]" />
    </View>
  );
}
