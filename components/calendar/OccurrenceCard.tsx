import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendarLook } from '@/hooks/calendar/useCalendarLook';
import { useTranslate } from '@/hooks/useTranslate';
import { describeHours, helpLabel, spokenSummary, titleOf } from '@/lib/calendar/wording';
import { classes } from '@/lib/classes';
import type { Occurrence } from '@/types/calendar';
import { AppText } from '../design-system/AppText';
import { StripedCard } from '../design-system/Card';
import { Glyph } from '../design-system/Glyph';
import { Tag } from '../design-system/Tag';
import { Touchable } from '../design-system/Touchable';

type OccurrenceCardProps = {
  occurrence: Occurrence;
  /** Takes the place of the calendar's name. */
  source?: string;
  /** Its details are showing beside it. */
  isOpen?: boolean;
  onOpen(occurrence: Occurrence): void;
  /** Buttons at the foot of the card. */
  children?: ReactNode;
};

export function OccurrenceCard({ occurrence, source, isOpen, onOpen, children }: OccurrenceCardProps) {
  const t = useTranslate();
  const { color, ink, label } = useCalendarLook(occurrence.calendarId);
  const { answer, location } = occurrence;

  const marks = (
    <View className="ml-auto flex-row items-center gap-2">
      {occurrence.hasAttachments && <Glyph icon={Paperclip} size={16} />}
      {occurrence.repeats && <Glyph icon={Repeat} size={16} />}
      {occurrence.supportRequested ? (
        <Tag tone="help" label={helpLabel(t, occurrence)} />
      ) : (
        answer === 'pending' && <Tag label={t('calendar.answers.pending')} />
      )}
    </View>
  );
  const summary = (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="detail" weight="semibold" numberOfLines={1} className="w-24 grow" style={{ color: ink }}>
          {source ?? label}
        </AppText>
        <AppText variant="detail" weight="semibold" tone="secondary">
          {describeHours(t, occurrence)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText
          variant="control"
          weight="semibold"
          numberOfLines={2}
          className={classes('max-w-full', answer === 'declined' && 'line-through')}
        >
          {titleOf(t, occurrence)}
        </AppText>
        {!location && marks}
      </View>
      {!!location && (
        <View className="flex-row items-center gap-2">
          <AppText variant="detail" tone="secondary" numberOfLines={1} className="flex-1">
            {location}
          </AppText>
          {marks}
        </View>
      )}
    </View>
  );
  return (
    <StripedCard color={color} className="px-0 py-0">
      {occurrence.busyOnly ? (
        summary
      ) : (
        <Touchable
          label={`${spokenSummary(t, occurrence)}, ${source ?? label}`}
          onPress={() => onOpen(occurrence)}
          className="rounded-card"
        >
          {summary}
        </Touchable>
      )}
      {children && <View className="gap-2 px-4 pb-4">{children}</View>}
      {isOpen && (
        <View
          className="pointer-events-none absolute inset-0 -left-1 rounded-card border-2"
          style={{ borderColor: color }}
        />
      )}
    </StripedCard>
  );
}
