import { useTranslate } from '@/hooks/useTranslate';
import { Tag } from './design-system/Tag';

export function ExternalTag() {
  const t = useTranslate();
  return <Tag label={t('common.external')} tone="external" />;
}
