import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { showToast } from '@/stores/overlays';
import { AppText, type AppTextProps } from './design-system/AppText';

type TextLinkProps = AppTextProps & { href: string };

/** A link within someone's text. In a browser it is a real anchor, whose address can be seen and copied. */
export function TextLink({ href, ...text }: TextLinkProps) {
  const t = useTranslate();
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openURL(href).catch(() => showToast({ tone: 'bad', message: t('chat.message.cannotOpen') })) };
  return <AppText role="link" tone="link" className="underline" {...opening} {...text} />;
}
