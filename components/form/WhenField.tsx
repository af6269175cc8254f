import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/lib/dates';
import { AppText } from '../design-system/AppText';
import { Glyph } from '../design-system/Glyph';
import { Touchable } from '../design-system/Touchable';
import { WhenSheet } from '../pickers/WhenSheet';
import { FieldFrame } from './FieldFrame';

type WhenFieldProps = {
  label: string;
  value: number;
  withTime?: boolean;
  error?: string;
  hint?: string;
  onChange(value: number): void;
};

export function WhenField({ label, error, hint, ...choice }: WhenFieldProps) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const date = formatDate(t, choice.value, 'weekdayDate');
  const time = choice.withTime ? formatDate(t, choice.value, 'time') : '';

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen}>
      <Touchable
        label={`${label}, ${date} ${time}`.trim()}
        onPress={() => setIsOpen(true)}
        className="flex-1 flex-row items-center gap-2 p-3"
      >
        <Glyph icon={CalendarIcon} />
        <AppText variant="control" className="flex-1">
          {date}
        </AppText>
        <AppText variant="control" weight="semibold">
          {time}
        </AppText>
      </Touchable>
      {isOpen && <WhenSheet title={label} {...choice} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
