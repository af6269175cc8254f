import moment from 'moment';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import * as z from 'zod';
import { TEXT_GROWTH } from '@/constants/tokens';
import { dayOf, HOURS, minuteOfDay, timeOn, type Day } from '@/domain/calendar/days';
import { useIsShort } from '@/hooks/useIsShort';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { parseTypedTime } from '@/lib/typedTime';
import { failsWith } from '@/types/fields';
import { ActionPair } from '../design-system/ActionPair';
import { Button } from '../design-system/Button';
import { Chip } from '../design-system/Chip';
import { Sheet } from '../design-system/Sheet';
import { TextField } from '../form/TextField';
import { PagedMonth } from './PagedMonth';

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
  const isShort = useIsShort();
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
    const before = Math.floor(minuteOfDay(value) / 30) - (isShort ? 0 : 2);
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

  const done = { label: t('common.done'), onPress: form.submitForm };
  // On a short screen one row leaves room for the whole month.
  const inOneRow = {
    maxFontSizeMultiplier: TEXT_GROWTH.slight,
    className: 'w-20 shrink-0 border-r border-outline py-3 pl-3',
    accessory: (
      <>
        {halfHours}
        <Button {...done} />
      </>
    ),
  };

  // In the footer, so that the times are always in view.
  const times = (
    <>
      <View className="gap-1">
        {/* One field for both layouts: a phone browser's keyboard makes the screen short, and must keep its field. */}
        <TextField
          form={form}
          name="time"
          label={t('dates.time')}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
          {...(isShort && inOneRow)}
        />
        {!isShort && halfHours}
      </View>
      {!isShort && <ActionPair onCancel={onClose} action={done} />}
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
