import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SECOND } from '@/constants/time';
import { useTranslate } from '@/hooks/useTranslate';
import { hideToast, useOverlays, type Toast } from '@/stores/overlays';
import { AppText } from './AppText';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Rise } from './Rise';
import { ToastLayer } from './ToastLayer';

const ICONS = { good: CircleCheck, bad: CircleAlert, link: Info };
const READING_MS_PER_CHARACTER = 60;
const OVER_THE_BAR = 8;
const UNDER_THE_BAR = 72;

const lifeOf = ({ message, action }: Toast) => (action ? 7 : 3) * SECOND + message.length * READING_MS_PER_CHARACTER;

/** Shows what `showToast` says. */
export function ToastHost() {
  const t = useTranslate();
  const toast = useOverlays((overlays) => overlays.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, lifeOf(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const tone = toast.tone ?? 'link';

  function act() {
    hideToast();
    action?.onPress();
  }

  // One with an action stays too long to cover the Back button.
  return (
    <ToastLayer offset={action ? UNDER_THE_BAR : OVER_THE_BAR}>
      <Rise key={message} from={-24}>
        <View
          role="alert"
          className="flex-row items-center gap-2 rounded-card border border-outline bg-card py-1 pl-4 pr-1 shadow-floating"
        >
          <Glyph icon={ICONS[tone]} tone={tone} />
          <AppText className="flex-1 py-2">{message}</AppText>
          {action && <Button kind="link" label={action.label} onPress={act} />}
          <IconButton icon={X} tone="quiet" label={t('common.dismiss')} onPress={hideToast} />
        </View>
      </Rise>
    </ToastLayer>
  );
}
