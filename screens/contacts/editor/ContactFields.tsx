import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { Glyph } from '@/components/design-system/Glyph';
import { IconButton } from '@/components/design-system/IconButton';
import { TextField } from '@/components/form/TextField';
import { CONTACT_LIMITS, FIELDS_BY_TYPE } from '@/constants/contacts';
import { useTranslate } from '@/hooks/useTranslate';
import type { ContactField } from '@/types/contacts/details';
import { labelOf } from '../wording';
import type { ContactForm } from './useContactForm';

const PHONE = { inputMode: 'tel' } as const;
const EMAIL = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

const INPUTS: Partial<Record<ContactField, TextInputProps>> = {
  phone: PHONE,
  morePhones: PHONE,
  email: EMAIL,
  moreEmails: EMAIL,
  businessNumber: { inputMode: 'numeric' },
  memo: { multiline: true },
};

type ContactFieldsProps = { form: ContactForm; isLocked(field: ContactField): boolean };

/** The fields of the chosen type. */
export function ContactFields({ form, isLocked }: ContactFieldsProps) {
  const t = useTranslate();
  const { type } = form.values;
  const { main, more } = FIELDS_BY_TYPE[type];
  const [showsMore, setShowsMore] = useState(false);
  // Neither a saved value nor an error that blocks saving stays out of sight.
  if (!showsMore && more.some((field) => form.values[field].length > 0 || form.errors[field])) setShowsMore(true);

  function renderList(field: 'morePhones' | 'moreEmails') {
    const values = form.values[field];
    const set = (next: string[]) => void form.setFieldValue(field, next);
    return (
      <Fragment key={field}>
        {values.map((_, index) => {
          const label = `${labelOf(t, field, type)} ${index + 2}`;
          const remove = () => set(values.filter((_value, other) => other !== index));
          return (
            <TextField
              key={index}
              form={form}
              name={`${field}.${index}`}
              label={label}
              autoComplete="off"
              accessory={
                <IconButton
                  icon={X}
                  tone="secondary"
                  label={t('common.removeNamed', { name: label })}
                  onPress={remove}
                />
              }
              {...INPUTS[field]}
            />
          );
        })}
        {values.length < CONTACT_LIMITS.furtherValues && (
          <Button
            kind="link"
            icon={Plus}
            label={t(`contacts.editor.${field}`)}
            onPress={() => set([...values, ''])}
            className="self-start"
          />
        )}
      </Fragment>
    );
  }

  function renderField(field: ContactField) {
    if (field === 'morePhones' || field === 'moreEmails') return renderList(field);
    return (
      <TextField
        key={field}
        form={form}
        name={field}
        label={labelOf(t, field, type)}
        autoFocus={field === 'name' && !form.initialValues.name}
        readOnly={isLocked(field)}
        accessory={
          isLocked(field) && (
            <View className="pr-3">
              <Glyph icon={Lock} size={16} />
            </View>
          )
        }
        hint={isLocked(field) ? t('contacts.link.follows') : undefined}
        autoComplete="off"
        {...INPUTS[field]}
      />
    );
  }

  return (
    <>
      {main.map(renderField)}
      {showsMore ? (
        more.map(renderField)
      ) : (
        <Button
          kind="link"
          icon={ChevronDown}
          label={t('contacts.editor.more')}
          onPress={() => setShowsMore(true)}
          className="self-start"
        />
      )}
    </>
  );
}
