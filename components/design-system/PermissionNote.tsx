import Lock from 'lucide-react-native/icons/lock';
import { useOpenSettings } from '@/hooks/useOpenSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { Banner } from './Banner';
import { Button } from './Button';

type PermissionNoteProps = {
  /** Says what is unavailable without the permission. */
  message: string;
};

/** Stands beside an option that is greyed out because its permission was denied. */
export function PermissionNote({ message }: PermissionNoteProps) {
  const t = useTranslate();
  const openSettings = useOpenSettings();
  const action = <Button kind="link" label={t('common.permission.openSettings')} onPress={openSettings} />;
  return <Banner icon={Lock} tone="link" message={message} action={action} />;
}
