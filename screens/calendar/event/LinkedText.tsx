import { AppText, type AppTextProps } from '@/components/design-system/AppText';
import { TextLink } from '@/components/TextLink';
import { splitMessageText } from '@/domain/chat/messageText';

type LinkedTextProps = Pick<AppTextProps, 'variant' | 'className'> & { text: string };

/** A place or notes, in which a meeting's address or a phone number can be tapped. */
export function LinkedText({ text, variant, className }: LinkedTextProps) {
  return (
    <AppText selectable variant={variant} className={className}>
      {splitMessageText(text, []).map(({ text: part, href }, index) =>
        href ? (
          <TextLink key={index} href={href} variant={variant}>
            {part}
          </TextLink>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
