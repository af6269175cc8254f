import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { classes } from '@/lib/classes';
import { AppText, type Tone } from './AppText';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

// Enough for an explanation in large text, and for an outsider's whole address in a narrow panel.
const DETAIL_LINES = 8;
const LABEL_LINES = 2;
const LEAST_WIDTH_FOR_WORDS = 100;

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
  /** A worded button or tag at the end. It moves under the row's own words where it would squeeze them. */
  aside?: ReactNode;
};

export function Row({ detail, terse, tone, leading, tag, trailing, aside, className, ...props }: RowProps) {
  const layout = classes('min-h-14 flex-row items-center gap-3 px-4 py-3', className);
  const fontScale = PixelRatio.getFontScale();
  const words = (
    <View className="shrink grow" style={{ flexBasis: aside ? LEAST_WIDTH_FOR_WORDS * fontScale : 0 }}>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText
          variant="label"
          tone={tone}
          numberOfLines={Math.round(LABEL_LINES * fontScale)}
          className="min-w-0 shrink"
        >
          {props.label}
        </AppText>
        {tag}
      </View>
      {!!detail && (
        <AppText variant="detail" tone="secondary" numberOfLines={terse ? 1 : DETAIL_LINES}>
          {detail}
        </AppText>
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      {aside ? (
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
          {words}
          {aside}
        </View>
      ) : (
        words
      )}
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
