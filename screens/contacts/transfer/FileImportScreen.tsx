import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { RowGroup } from '@/components/design-system/RowGroup';
import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { FileDropZone } from '@/components/files/FileDropZone';
import { FileRow } from '@/components/files/FileRow';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { usePickFiles } from '@/hooks/files/usePickFiles';
import { useUploads } from '@/hooks/files/useUploads';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import type { Attachment } from '@/types/files';
import { FileReview } from './FileReview';

export function FileImportScreen() {
  const t = useTranslate();
  const goBack = useGoBack('/contacts');
  const pick = usePickFiles();
  const [file, setFile] = useState<Attachment | null>(null);
  const {
    uploads: [upload],
    add,
  } = useUploads(setFile);

  if (file) return <FileReview file={file} onChooseAnother={() => setFile(null)} />;
  return (
    <Screen>
      <CompactBar title={t('contacts.file.import')} onClose={goBack} />
      <PaneOfflineBanner />
      {upload ? (
        <ScreenBody>
          <RowGroup>
            <FileRow {...upload} />
          </RowGroup>
        </ScreenBody>
      ) : (
        <FileDropZone onFiles={(dropped) => add(dropped.slice(0, 1))}>
          <EmptyState
            icon={FileUp}
            title={t('contacts.file.promptTitle')}
            message={t('contacts.file.promptMessage')}
            action={{ label: t('contacts.file.choose'), onPress: () => pick('file').then(add) }}
          />
        </FileDropZone>
      )}
    </Screen>
  );
}
