import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/design-system/Button';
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
  // An error must not block saving from where it cannot be seen.
  if (!showsMore && more.some((field) => form.errors[field])) setShowsMore(true);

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
        readOnly={isLocked(field)}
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
