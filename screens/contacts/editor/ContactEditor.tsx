import { useLocalSearchParams, useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { ActionPair } from '@/components/design-system/ActionPair';
import { AppText } from '@/components/design-system/AppText';
import { Banner } from '@/components/design-system/Banner';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { Segments } from '@/components/design-system/Segments';
import { FormFailure } from '@/components/form/FormFailure';
import { OfflineBanner } from '@/components/OfflineBanner';
import { CONTACT_TYPES } from '@/constants/contacts';
import { useUser } from '@/contexts/WorkspaceContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { fieldsOf, type ContactType } from '@/types/contacts/details';
import { RoutedContact } from '../RoutedContact';
import { labelOf } from '../wording';
import { ConflictNote } from './ConflictNote';
import { ContactFields } from './ContactFields';
import { GroupChoice } from './GroupChoice';
import { useContactForm } from './useContactForm';
import { useLink } from './useLink';

type ContactEditorProps = { contact?: Contact; initialType?: ContactType };

function ContactEditor({ contact, initialType = 'person' }: ContactEditorProps) {
  const t = useTranslate();
  const user = useUser();
  const router = useRouter();
  const goBack = useGoBack(contact ? `/contacts/${contact.id}` : '/contacts');

  const { form, base, theirChanges } = useContactForm(contact, initialType, (saved) => {
    if (contact) goBack();
    else router.replace(`/contacts/${saved.id}`);
  });
  const link = useLink(form, base);
  const { type } = form.values;
  const faulty = fieldsOf(type).filter((field) => form.submitCount > 0 && form.errors[field]);

  return (
    <Screen>
      <CompactBar title={t(contact ? 'contacts.editor.edit' : 'contacts.editor.new')} onClose={goBack} />
      <OfflineBanner message={t('calendar.editor.offline')} />
      <ScreenBody>
        <Segments
          label={t('contactFields.type')}
          options={CONTACT_TYPES.map((value) => ({ value, label: t(`contactFields.types.${value}`) }))}
          value={type}
          onChange={(chosen) => void form.setFieldValue('type', chosen)}
        />
        <ContactFields form={form} isLocked={link.locks} />
        {type === 'person' && (
          <View className="gap-1.5">
            <RowGroup>
              <SwitchRow
                label={t('contacts.link.toggle')}
                disabled={!link.isAvailable}
                checked={link.isOn}
                onChange={link.set}
              />
            </RowGroup>
            <AppText variant="detail" tone="secondary" className="px-1">
              {t(link.isAvailable ? 'contacts.link.available' : 'contacts.link.unavailable')}
            </AppText>
          </View>
        )}
        <GroupChoice form={form} mayShare={!contact || contact.ownerId === user.id} />
      </ScreenBody>
      <ScreenFooter>
        {faulty.length > 0 && (
          <Banner
            icon={CircleAlert}
            tone="bad"
            message={t('contacts.editor.check', { fields: faulty.map((field) => labelOf(t, field, type)).join(', ') })}
          />
        )}
        {form.status === 'contact_changed' && theirChanges ? (
          <ConflictNote changes={theirChanges} type={type} />
        ) : (
          <FormFailure form={form} />
        )}
        <ActionPair
          onCancel={goBack}
          action={{ label: t('common.save'), busy: form.isSubmitting, onPress: form.submitForm }}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function NewContactScreen() {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <ContactEditor initialType={CONTACT_TYPES.find((known) => known === type)} />;
}

export function EditContactScreen() {
  return <RoutedContact lingers>{(contact) => <ContactEditor key={contact.id} contact={contact} />}</RoutedContact>;
}
