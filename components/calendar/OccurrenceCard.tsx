import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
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
  onOpen(occurrence: Occurrence): void;
};

export function OccurrenceCard({ occurrence, source, onOpen }: OccurrenceCardProps) {
  const t = useTranslate();
  const { color, ink, label } = useCalendarLook(occurrence.calendarId);
  const { answer, location } = occurrence;

  const card = (
    <StripedCard color={color} className="gap-0.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="detail" weight="semibold" numberOfLines={1} className="shrink" style={{ color: ink }}>
          {source ?? label}
        </AppText>
        <AppText variant="detail" weight="semibold" tone="secondary">
          {describeHours(t, occurrence)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2">
        <AppText
          variant="control"
          weight="semibold"
          numberOfLines={2}
          className={classes('flex-1', answer === 'declined' && 'line-through')}
        >
          {titleOf(t, occurrence)}
        </AppText>
        {occurrence.hasAttachments && <Glyph icon={Paperclip} size={16} />}
        {occurrence.repeats && <Glyph icon={Repeat} size={16} />}
        {occurrence.supportRequested ? (
          <Tag tone="help" label={helpLabel(t, occurrence)} />
        ) : (
          answer === 'pending' && <Tag label={t('calendar.answers.pending')} />
        )}
      </View>
      {!!location && (
        <AppText variant="detail" tone="secondary" numberOfLines={1}>
          {location}
        </AppText>
      )}
    </StripedCard>
  );
  if (occurrence.busyOnly) return card;
  return (
    <Touchable label={`${spokenSummary(t, occurrence)}, ${source ?? label}`} onPress={() => onOpen(occurrence)}>
      {card}
    </Touchable>
  );
}
