import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type Tone } from '@/components/design-system/AppText';
import { Glyph, type Icon } from '@/components/design-system/Glyph';

type DeliveryNoteProps = { icon: Icon; text: string; tone?: Tone; children?: ReactNode };

/** The line under one's own message that says how far it has got. */
export function DeliveryNote({ icon, text, tone = 'secondary', children }: DeliveryNoteProps) {
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-1">
      <View className="max-w-full flex-row items-center gap-1">
        <Glyph icon={icon} tone={tone} size={14} />
        <AppText variant="caption" tone={tone} className="shrink">
          {text}
        </AppText>
      </View>
      {children && <View className="flex-row">{children}</View>}
    </View>
  );
}
