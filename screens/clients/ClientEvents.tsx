import { useState } from 'react';
import { View } from 'react-native';
import { DatedOccurrence } from '@/components/calendar/DatedOccurrence';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { Card } from '@/components/design-system/Card';
import { SectionLabel } from '@/components/design-system/SectionLabel';
import { keyOf } from '@/domain/calendar/paths';
import { useTranslate } from '@/hooks/useTranslate';
import type { Occurrence } from '@/types/calendar';

const SHOWN_AT_FIRST = 3;

type ClientEventsProps = { when: 'coming' | 'past'; occurrences: Occurrence[] };

export function ClientEvents({ when, occurrences }: ClientEventsProps) {
  const t = useTranslate();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (when === 'past' && occurrences.length === 0) return null;
  const count = occurrences.length - limit;

  return (
    <View>
      <SectionLabel>{t(`clients.${when}`)}</SectionLabel>
      <View className="gap-2">
        {occurrences.slice(0, limit).map((occurrence) => (
          <DatedOccurrence key={keyOf(occurrence)} occurrence={occurrence} />
        ))}
        {count > 0 && (
          <Button kind="link" label={t('clients.showMore', { count })} onPress={() => setLimit(Infinity)} />
        )}
        {occurrences.length === 0 && (
          <Card>
            <AppText tone="secondary">{t('clients.nothingComing')}</AppText>
          </Card>
        )}
      </View>
    </View>
  );
}
