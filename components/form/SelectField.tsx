import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { AppText } from '../design-system/AppText';
import { Glyph } from '../design-system/Glyph';
import type { Option } from '../design-system/Segments';
import { Touchable } from '../design-system/Touchable';
import { OptionSheet } from '../pickers/OptionSheet';
import { fieldState, type Binding } from './binding';
import { FieldFrame } from './FieldFrame';

type SelectFieldProps<Values> = Binding<Values> & { label: string; hint?: string; options: Option<string>[] };

export function SelectField<Values>({ form, name, label, hint, options }: SelectFieldProps<Values>) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { value, error } = fieldState({ form, name });
  const shown = options.find((option) => option.value === value)?.label ?? t('common.choose');

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen}>
      <Touchable
        label={`${label}, ${shown}`}
        onPress={() => setIsOpen(true)}
        className="flex-1 flex-row items-center gap-2 p-3"
      >
        <AppText variant="control" numberOfLines={1} className="flex-1">
          {shown}
        </AppText>
        <Glyph icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={(chosen) => void form.setFieldValue(name, chosen)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
