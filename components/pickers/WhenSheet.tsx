import moment from 'moment';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import * as z from 'zod';
import { dayOf, HOURS, minuteOfDay, timeOn, type Day } from '@/domain/calendar/days';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { parseTypedTime } from '@/lib/typedTime';
import { failsWith } from '@/types/fields';
import { ActionPair } from '../design-system/ActionPair';
import { Chip } from '../design-system/Chip';
import { Sheet } from '../design-system/Sheet';
import { TextField } from '../form/TextField';
import { PagedMonth } from './PagedMonth';

// On a shorter screen the typed time and the offered ones share a row, which leaves the month in view.
const ROOM_FOR_TWO_ROWS = 700;
const HALF_HOURS = HOURS.flatMap((hour) => [hour * 60, hour * 60 + 30]);

const choiceSchema = z.object({
  day: z.string(),
  time: z
    .string()
    .transform(parseTypedTime)
    .pipe(z.number(failsWith('invalid_time_of_day'))),
});

type WhenSheetProps = {
  title: string;
  value: number;
  /** Without it, choosing a day is all there is to do, and the time of day stays. */
  withTime?: boolean;
  onChange(value: number): void;
  onClose(): void;
};

/** The app's one date and time picker. */
export function WhenSheet({ title, value, withTime, onChange, onClose }: WhenSheetProps) {
  const t = useTranslate();
  const isShort = useWindowDimensions().height < ROOM_FOR_TWO_ROWS;
  const strip = useRef<ScrollView>(null);

  function finish(day: Day, minute: number) {
    // An untouched value keeps its seconds, and its side of an hour that the clocks show twice.
    if (day !== dayOf(value) || minute !== minuteOfDay(value)) onChange(timeOn(day, minute));
    onClose();
  }
  const form = useSchemaForm({
    schema: choiceSchema,
    initialValues: { day: dayOf(value), time: formatDate(t, value, 'time') },
    onSubmit: ({ day, time }) => finish(day, time),
  });

  function showChosenTime(stripWidth: number) {
    const before = Math.floor(minuteOfDay(value) / 30) - (isShort ? 1 : 2);
    strip.current?.scrollTo({ x: (Math.max(before, 0) * stripWidth) / HALF_HOURS.length, animated: false });
  }

  const halfHours = (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showChosenTime}
      contentContainerClassName="gap-2"
    >
      {HALF_HOURS.map((minute) => {
        const time = formatDate(t, moment.utc(0).add(minute, 'minutes'), 'time');
        const chosen = time === form.values.time;
        return (
          <Chip
            key={minute}
            label={time}
            chosen={chosen}
            tabIndex={chosen ? 0 : -1}
            onPress={() => void form.setFieldValue('time', time)}
          />
        );
      })}
    </ScrollView>
  );

  // In the footer, so that the times are in view on the smallest phone.
  const times = (
    <>
      <View className="gap-1">
        <TextField
          form={form}
          name="time"
          label={t('dates.time')}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
          {...(isShort && { className: 'w-24 shrink-0 border-r border-outline p-3', accessory: halfHours })}
        />
        {!isShort && halfHours}
      </View>
      <ActionPair onCancel={onClose} action={{ label: t('common.done'), onPress: form.submitForm }} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={withTime && times}>
      <PagedMonth
        chosen={form.values.day}
        onChoose={(day) => (withTime ? void form.setFieldValue('day', day) : finish(day, minuteOfDay(value)))}
      />
    </Sheet>
  );
}
