import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { isErrorCode } from '@/constants/translations/errors';
import { useTranslate } from '@/hooks/useTranslate';
import { Banner } from '../design-system/Banner';

type FormFailureProps = { form: { status?: unknown } };

/** Why the last submit failed, when no one field is to blame. */
export function FormFailure({ form: { status } }: FormFailureProps) {
  const t = useTranslate();
  return isErrorCode(status) && <Banner icon={CircleAlert} tone="bad" message={t(`errors.${status}`)} />;
}
