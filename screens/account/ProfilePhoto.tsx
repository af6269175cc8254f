import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { MenuRow } from '@/components/design-system/MenuRow';
import { AttachMenu } from '@/components/files/AttachMenu';
import { FileRow } from '@/components/files/FileRow';
import { PersonAvatar } from '@/components/PersonAvatar';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/WorkspaceContext';
import { useUploads } from '@/hooks/files/useUploads';
import { showFailure } from '@/hooks/showFailure';
import { useTranslate } from '@/hooks/useTranslate';
import type { LocalFile } from '@/lib/device/files/DeviceFiles';
import { askToConfirm } from '@/stores/overlays';

export function ProfilePhoto() {
  const t = useTranslate();
  const user = useUser();
  const { trpc, account } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const setPhoto = useMutation(
    trpc.account.setPhoto.mutationOptions({
      onSuccess: (changed) => account.updateUser(changed),
      onError: showFailure,
    }),
  );
  const { uploads, add } = useUploads(({ id }) => setPhoto.mutate({ attachmentId: id }));
  const [upload] = uploads;

  function replaceWith(files: LocalFile[]) {
    upload?.onCancel();
    // `setPhoto` refuses what is no picture; the upload's own refusal would advise attaching it as a file.
    add(files.map((file) => ({ ...file, isPhoto: false })));
  }

  async function remove() {
    setIsChoosing(false);
    const question = { title: t('account.photo.removeQuestion'), confirmLabel: t('account.photo.remove') };
    if (await askToConfirm({ ...question, destructive: true })) setPhoto.mutate({ attachmentId: null });
  }

  const label = t(user.photoUrl ? 'account.photo.change' : 'account.photo.add');
  return (
    <Card>
      <View className="items-center">
        <PersonAvatar person={user} size={88} />
        <Button kind="link" label={label} busy={setPhoto.isPending} onPress={() => setIsChoosing(true)} />
        <AppText variant="detail" tone="secondary" className="self-stretch text-center">
          {[user.email, user.companyName].join('\n')}
        </AppText>
      </View>
      {upload && <FileRow {...upload} />}
      {isChoosing && (
        <AttachMenu
          title={label}
          sources={['photo', 'camera']}
          multiple={false}
          onPick={replaceWith}
          onClose={() => setIsChoosing(false)}
        >
          {!!user.photoUrl && (
            <MenuRow
              destructive
              icon={ImageOff}
              label={t('account.photo.remove')}

              onPress={remove}
            />
          )}
        </AttachMenu>
      )}
    </Card>
  );
}
