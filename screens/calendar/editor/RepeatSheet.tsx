import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { RadioRow } from '@/components/design-system/ChoiceRows';
import { Segments } from '@/components/design-system/Segments';
import { Sheet } from '@/components/design-system/Sheet';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { WhenField } from '@/components/form/WhenField';
import { dayOf, timeOn, type Day } from '@/domain/calendar/days';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { describeMonthlyDay } from '@/lib/calendar/wording';
import { FREQUENCIES, MONTHLY_DAYS, type CalendarEvent, type Recurrence } from '@/types/calendar';
import { choicesOf, choicesSchemaFor, ENDINGS } from './repeatChoices';
import { WeekdayChoice } from './WeekdayChoice';

type RepeatSheetProps = {
  value: CalendarEvent['recurrence'];
  /** The day on which the event starts. */
  day: Day;
  onChange(value: Recurrence | null): void;
  onClose(): void;
};

export function RepeatSheet({ value, day, onChange, onClose }: RepeatSheetProps) {
  const t = useTranslate();
  const title = t('calendar.editor.fields.recurrence');

  function finish(recurrence: Recurrence | null) {
    onChange(recurrence);
    onClose();
  }
  const form = useSchemaForm({ schema: choicesSchemaFor(day), initialValues: choicesOf(value, day), onSubmit: finish });
  const { frequency, interval, weekdays, monthlyDay, ending, until } = form.values;
  const set = (changes: Partial<typeof form.values>) => void form.setValues({ ...form.values, ...changes });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<ActionPair onCancel={onClose} action={{ label: t('common.done'), onPress: form.submitForm }} />}
    >
      <View className="gap-3 px-4">
        <Segments
          label={title}
          options={FREQUENCIES.map((each) => ({ value: each, label: t(`calendar.repeat.frequencies.${each}`) }))}
          value={frequency}
          onChange={(chosen) => set({ frequency: chosen })}
        />
        <View className="w-44">
          {' '}
          <TextField
            form={form}
            name="interval"
            label={t('calendar.repeat.interval')}
            accessory={
              <AppText variant="control" tone="secondary" className="pr-3">
                {t(`calendar.repeat.units.${frequency}`, { count: Number(interval) || 0 })}
              </AppText>
            }
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        {frequency === 'weekly' && <WeekdayChoice chosen={weekdays} onChange={(chosen) => set({ weekdays: chosen })} />}
        {frequency === 'monthly' && (
          <View className="-mx-4">
            {MONTHLY_DAYS.map((each) => (
              <RadioRow
                key={each}
                label={t('calendar.repeat.onDays', { days: describeMonthlyDay(t, each, day) })}
                checked={each === monthlyDay}
                onChange={() => set({ monthlyDay: each })}
              />
            ))}
          </View>
        )}
        <Labelled label={t('calendar.repeat.ending')}>
          <Segments
            label={t('calendar.repeat.ending')}
            options={ENDINGS.map((each) => ({ value: each, label: t(`calendar.repeat.endings.${each}`) }))}
            value={ending}
            onChange={(chosen) => set({ ending: chosen })}
          />
        </Labelled>
        {ending === 'until' && (
          <WhenField
            label={t('calendar.repeat.lastDay')}
            value={timeOn(until, 0)}
            error={form.errors.until}
            onChange={(time) => set({ until: dayOf(time) })}
          />
        )}
        {ending === 'count' && (
          <TextField
            form={form}
            name="count"
            label={t('calendar.repeat.times')}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
        {value && <Button kind="link" label={t('calendar.repeat.stop')} onPress={() => finish(null)} />}
      </View>
    </Sheet>
  );
}
