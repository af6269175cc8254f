import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { IconButton } from '@/components/design-system/IconButton';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Touchable } from '@/components/design-system/Touchable';
import { CONTACT_TYPES } from '@/constants/contacts';
import { formatBusinessNumber } from '@/domain/contacts/details';
import { dial, useReach } from '@/hooks/contacts/useReach';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { fieldsOf, type ContactField } from '@/types/contacts/details';
import { labelOf } from '../wording';

const ALL_FIELDS = [...new Set(CONTACT_TYPES.flatMap(fieldsOf))];

type FactProps = { label: string; value: string; onUse?(value: string): void; onCopy(value: string): void };

function Fact({ label, value, onUse, onCopy }: FactProps) {
  const t = useTranslate();
  const text = (
    <View className="py-3 pl-4">
      <AppText variant="detail" tone="quiet">
        {label}
      </AppText>
      <AppText variant="control" tone={onUse ? 'link' : 'main'} selectable={!onUse}>
        {value}
      </AppText>
    </View>
  );
  return (
    <View className="flex-row items-center gap-2 pr-2">
      <View className="flex-1">
        {onUse ? (
          <Touchable role="link" label={`${label}, ${value}`} onPress={() => onUse(value)}>
            {text}
          </Touchable>
        ) : (
          text
        )}
      </View>
      <IconButton icon={Copy} tone="quiet" label={t('contacts.reach.copy', { label })} onPress={() => onCopy(value)} />
    </View>
  );
}

type ContactFactsProps = { contact: Contact };

/** The fields of the contact's type. Values that it keeps from an import or another type show on request. */
export function ContactFacts({ contact }: ContactFactsProps) {
  const t = useTranslate();
  const { mail, copy } = useReach();
  const [showsKept, setShowsKept] = useState(false);
  const call = (phone: string) => dial(t, phone);
  const uses: Partial<Record<ContactField, FactProps['onUse']>> = {
    phone: call,
    morePhones: call,
    email: mail,
    moreEmails: mail,
  };

  const factsOf = (field: ContactField) =>
    [contact[field] ?? []]
      .flat()
      .map((value, index) => (
        <Fact
          key={`${field}.${index}`}
          label={labelOf(t, field, contact.type)}
          value={field === 'businessNumber' ? formatBusinessNumber(value) : value}
          onUse={uses[field]}
          onCopy={copy}
        />
      ));

  const fields = fieldsOf(contact.type);
  const kept = ALL_FIELDS.filter((field) => !fields.includes(field)).flatMap(factsOf);
  return (
    <RowGroup label={t('contacts.detail.details')}>
      {fields.filter((field) => field !== 'name').flatMap(factsOf)}
      {showsKept
        ? kept
        : kept.length > 0 && (
            <Button
              kind="link"
              label={t('contacts.detail.showKept', { count: kept.length })}
              onPress={() => setShowsKept(true)}
            />
          )}
    </RowGroup>
  );
}
