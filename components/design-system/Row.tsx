import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { AppText, type Tone } from './AppText';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

export type RowProps = Omit<TouchableProps, 'children'> & {
  detail?: string | null;
  /** For a detail that is someone's data, which may be cut short, rather than an explanation. */
  terse?: boolean;
  tone?: Tone;
  /** A disc, an avatar or a tick box. */
  leading?: ReactNode;
  /** Stands right after the label. */
  tag?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves the end empty. */
  trailing?: ReactNode;
};

export function Row({ detail, terse, tone, leading, tag, trailing, className, ...props }: RowProps) {
  const layout = classes('min-h-14 flex-row items-center gap-3 px-4 py-3', className);
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="label" tone={tone} numberOfLines={2} className="min-w-0 shrink">
            {props.label}
          </AppText>
          {tag}
        </View>
        {!!detail && (
          <AppText variant="detail" tone="secondary" numberOfLines={terse ? 1 : 3}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined && props.onPress ? <Glyph icon={ChevronRight} tone="quiet" /> : trailing}
    </>
  );

  if (!props.onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable
      className={classes(layout, 'web:hover:bg-card-fade web:focus-visible:rounded-card')}
      {...props}
      label={[props.label, detail].filter(Boolean).join(', ')}
    >
      {content}
    </Touchable>
  );
}
