import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { guardBrowserExits } from '@/lib/browserExits';
import type { Translate } from '@/lib/i18n';
import { askToConfirm } from '@/stores/overlays';
import { useTranslate } from './useTranslate';

export const confirmDiscard = (t: Translate) =>
  askToConfirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    destructive: true,
  });

/** Asks before a screen with unsaved changes is left, by any way out. Call `lift` once they are saved. */
export function useLeaveGuard(hasChanges: boolean) {
  const t = useTranslate();
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLifted.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return;
    return guardBrowserExits({
      applies: () => !isLifted.current && navigation.isFocused(),
      confirm: () => confirmDiscard(t),
    });
  }, [hasChanges, navigation, t]);

  return { lift: () => void (isLifted.current = true) };
}
