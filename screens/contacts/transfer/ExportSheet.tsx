import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { Sheet } from '@/components/design-system/Sheet';
import { Spinner } from '@/components/design-system/Spinner';
import { DownloadRow } from '@/components/files/DownloadRow';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { Contact } from '@/types/contacts/contact';
import { EXPORT_FORMATS } from '@/types/contacts/files';
import { FailureNote } from './FailureNote';

const ICONS = { vcf: IdCard, csv: FileText, xlsx: FileSpreadsheet };

type ExportSheetProps = {
  /** All of the user's contacts, when left out. */
  contacts?: Contact[];
  onClose(): void;
};

export function ExportSheet({ contacts, onClose }: ExportSheetProps) {
  const t = useTranslate();
  const { downloads } = useWorkspace().files;
  const {
    mutate,
    data: file,
    variables,
    isPending,
    error,
  } = useMutation(
    useServices().trpc.contacts.exportFile.mutationOptions({
      onSuccess: (made) => void downloads.deliver(made, 'save'),
    }),
  );

  return (
    <Sheet title={t('contacts.file.export')} onClose={onClose} footer={error && <FailureNote error={error} />}>
      {file ? (
        <DownloadRow attachment={file} />
      ) : (
        EXPORT_FORMATS.map((format) => (
          <Row
            key={format}
            label={t(`contacts.file.formats.${format}.name`)}
            detail={t(`contacts.file.formats.${format}.use`)}
            leading={<IconDisc icon={ICONS[format]} />}
            trailing={isPending && variables.format === format ? <Spinner /> : null}
            disabled={isPending}
            onPress={() => mutate({ format, language: t.language, ids: contacts?.map(({ id }) => id) })}
          />
        ))
      )}
    </Sheet>
  );
}
