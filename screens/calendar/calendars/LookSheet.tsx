import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { Glyph } from '@/components/design-system/Glyph';
import { Sheet } from '@/components/design-system/Sheet';
import { Touchable } from '@/components/design-system/Touchable';
import { FormFailure } from '@/components/form/FormFailure';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { ACCENT_INKS, ACCENTS } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import { refreshCalendar } from '@/services/calendar/refresh';
import { calendarLookSchema, type Calendar, type CalendarLook } from '@/types/calendar';

type LookSheetProps = {
  title: string;
  look: Pick<Calendar, 'name' | 'color'>;
  save(look: CalendarLook): Promise<unknown>;
  onClose(): void;
};

/** A calendar's name and colour. */
export function LookSheet({ title, look, save, onClose }: LookSheetProps) {
  const t = useTranslate();
  const services = useServices();
  const form = useSchemaForm({
    schema: calendarLookSchema,
    initialValues: look,
    async onSubmit(chosen) {
      await save(chosen);
      void refreshCalendar(services);
      onClose();
    },
  });

  const action = { label: t('common.save'), busy: form.isSubmitting, onPress: form.submitForm };
  return (
    <Sheet title={title} onClose={onClose} footer={<ActionPair onCancel={onClose} action={action} />}>
      <View className="gap-3 px-4">
        <TextField form={form} name="name" label={t('calendar.calendars.name')} autoFocus={!look.name} />
        <Labelled label={t('calendar.calendars.color')}>
          <View role="radiogroup" aria-label={t('calendar.calendars.color')} className="flex-row">
            {ACCENTS.map((color) => (
              <Touchable
                key={color}
                role="radio"
                aria-checked={color === form.values.color}
                label={t(`calendar.calendars.colors.${ACCENT_INKS[color].name}`)}
                onPress={() => void form.setFieldValue('color', color)}
                className="h-11 w-11 shrink items-center justify-center"
              >
                <View className="h-9 w-9 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
                  {color === form.values.color && <Glyph icon={Check} tone="on-filled" />}
                </View>
              </Touchable>
            ))}
          </View>
        </Labelled>
        <FormFailure form={form} />
      </View>
    </Sheet>
  );
}
