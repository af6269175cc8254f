import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '@/components/design-system/Banner';
import { Button } from '@/components/design-system/Button';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { ContactChooser } from './ContactChooser';

type ClientChooserProps = {
  client: Contact | undefined;
  effect: string;
  onChange(client: Contact | undefined): void;
  onClose(): void;
};

export function ClientChooser({ client, effect, onChange, onClose }: ClientChooserProps) {
  const t = useTranslate();

  function choose(chosen: Contact | undefined) {
    onClose();
    onChange(chosen);
  }

  return (
    <ContactChooser
      title={t('clients.tie.action')}
      whenNone={t('clients.tie.noBusinesses')}
      offers={({ type }) => type !== 'person'}
      chosenId={client?.id}
      newType="corporation"
      note={<Banner tone="link" icon={Lock} message={effect} />}
      footer={client && <Button kind="outlined" label={t('clients.tie.remove')} onPress={() => choose(undefined)} />}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
