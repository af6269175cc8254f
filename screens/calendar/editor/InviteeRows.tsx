import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design-system/Button';
import { SwitchRow } from '@/components/design-system/ChoiceRows';
import { IconButton } from '@/components/design-system/IconButton';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Sheet } from '@/components/design-system/Sheet';
import { Tag } from '@/components/design-system/Tag';
import { FormFailure } from '@/components/form/FormFailure';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { timesOf } from '@/domain/calendar/draft';
import { useWhoIsBusy } from '@/hooks/calendar/useWhoIsBusy';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import { PersonRow } from '../PersonRow';
import type { EventForm } from './useEventForm';

type InviteeRowsProps = { form: EventForm; eventId: string | undefined; withOutsiders: boolean };

export function InviteeRows({ form, eventId, withOutsiders }: InviteeRowsProps) {
  const t = useTranslate();
  const [isPicking, setIsPicking] = useState(false);
  const { invitees, supportRequested } = form.values;
  const busy = useWhoIsBusy(timesOf(form.values), eventId);

  const setInvitees = (people: Person[]) => void form.setFieldValue('invitees', people);
  const availabilityOf = ({ id }: Person) =>
    busy.has(id) &&
    (busy.get(id) ? <Tag tone="bad" label={t('calendar.busy')} /> : <Tag tone="good" label={t('calendar.free')} />);

  function renderInvitee(person: Person) {
    const remove = () => setInvitees(invitees.filter(({ id }) => id !== person.id));
    const trailing = (
      <View className="-mr-3 flex-row items-center">
        {availabilityOf(person)}
        <IconButton
          icon={X}
          tone="secondary"
          label={t('common.removeNamed', { name: person.displayName })}
          onPress={remove}
        />
      </View>
    );
    return <PersonRow key={person.id} person={person} trailing={trailing} />;
  }

  function requestSupport(isRequested: boolean) {
    void form.setFieldValue('supportRequested', isRequested);
    if (isRequested && invitees.length === 0) setIsPicking(true);
  }

  const close = () => setIsPicking(false);
  return (
    <>
      <RowGroup label={t('calendar.editor.fields.invitees')}>
        {invitees.map(renderInvitee)}
        <Row
          label={t('calendar.editor.invite')}
          leading={<IconDisc icon={UserPlus} />}
          onPress={() => setIsPicking(true)}
        />
        <SwitchRow
          label={t('calendar.editor.fields.supportRequested')}
          detail={t('calendar.editor.supportDetail')}
          leading={<IconDisc icon={Hand} tone="help" />}
          checked={supportRequested}
          onChange={requestSupport}
        />
      </RowGroup>
      <FormFailure form={{ status: form.getFieldMeta('inviteeIds').error }} />
      {isPicking && (
        <Sheet
          holdsList
          title={t('calendar.editor.invite')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <PeoplePicker
            picked={invitees}
            onChange={setInvitees}
            withOutsiders={withOutsiders}
            tagFor={availabilityOf}
          />
        </Sheet>
      )}
    </>
  );
}
