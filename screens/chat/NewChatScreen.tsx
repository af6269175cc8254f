import { useLocalSearchParams, useRouter } from 'expo-router';
import * as z from 'zod';
import { ActionPair } from '@/components/design-system/ActionPair';
import { ArrowKeys } from '@/components/design-system/ArrowKeys';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Screen, ScreenFooter } from '@/components/design-system/Screen';
import { FormFailure } from '@/components/form/FormFailure';
import { TextField } from '@/components/form/TextField';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { PeoplePicker } from '@/components/pickers/PeoplePicker';
import { usePerson } from '@/hooks/chat/useChat';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslate } from '@/hooks/useTranslate';
import type { Person } from '@/types/account';
import { newRoomSchema } from '@/types/chat';

type Choices = { members: Person[]; title: string };

const choicesSchema = z.preprocess(
  ({ members, title }: Choices) => ({
    memberIds: members.map(({ id }) => id),
    title: members.length > 1 ? title : undefined,
  }),
  newRoomSchema,
);

export function NewChatScreen() {
  const t = useTranslate();
  const router = useRouter();
  const goBack = useGoBack('/chats');
  const startChat = useStartChat();
  const partner = usePerson(useLocalSearchParams<{ with?: string }>().with);

  const form = useSchemaForm({
    schema: choicesSchema,
    initialValues: { members: partner ? [partner] : [], title: '' },
    async onSubmit(request) {
      const roomId = await startChat(request);
      guard.lift();
      router.replace(`/chats/${roomId}`);
    },
  });
  const { members } = form.values;
  const isGroup = members.length > 1;
  const guard = useLeaveGuard(isGroup);
  const membersProblem = isGroup ? form.getFieldMeta('memberIds').error : undefined;

  return (
    <Screen>
      <CompactBar title={t('chat.new.title')} onClose={goBack} />
      <PaneOfflineBanner />
      <ArrowKeys>
        <PeoplePicker
          isOnPage
          withOutsiders
          picked={members}
          onChange={(picked) => void form.setFieldValue('members', picked)}
        />
      </ArrowKeys>
      <ScreenFooter>
        {isGroup && <TextField form={form} name="title" label={t('chat.new.groupTitle')} />}
        <FormFailure form={{ status: membersProblem ?? form.status }} />
        <ActionPair
          onCancel={goBack}
          action={{
            label: isGroup ? t('chat.new.createGroup', { count: members.length + 1 }) : t('chat.new.start'),
            disabled: members.length === 0,
            busy: form.isSubmitting,
            onPress: form.submitForm,
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}
