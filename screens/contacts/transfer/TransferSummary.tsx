import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { IconDisc } from '@/components/design-system/IconDisc';
import { Row } from '@/components/design-system/Row';
import { ScreenBody, ScreenFooter } from '@/components/design-system/Screen';
import { useTranslate } from '@/hooks/useTranslate';
import type { ImportOutcome, PreviewRow } from '@/types/contacts/files';
import { ColumnList } from '../ColumnList';
import { describeRow } from './describeRow';

const LEFT_OUT = ['duplicates', 'skipped', 'problems'] as const;

type TransferSummaryProps = {
  direction: 'import' | 'export';
  outcome: ImportOutcome;
  badRows: PreviewRow[];
  isNumbered: boolean | undefined;
  onDone(): void;
};

export function TransferSummary({ direction, outcome, badRows, isNumbered, onDone }: TransferSummaryProps) {
  const t = useTranslate();
  const counts = (
    <View role="status" className="items-center gap-2 py-6">
      <IconDisc icon={CircleCheck} tone="good" size={88} />
      <AppText variant="heading" className="pt-2 text-center">
        {t(`contacts.${direction}.done`, { count: outcome.imported })}
      </AppText>
      {LEFT_OUT.filter((kind) => outcome[kind] > 0).map((kind) => (
        <AppText key={kind} tone="secondary" className="text-center">
          {t(`contacts.summary.${kind}`, { count: outcome[kind] })}
        </AppText>
      ))}
    </View>
  );

  return (
    <>
      {badRows.length > 0 ? (
        <ColumnList
          header={counts}
          items={badRows}
          keyOf={({ row }) => String(row)}
          renderRow={(row) => <Row {...describeRow(t, row, isNumbered)} />}
        />
      ) : (
        <ScreenBody className="justify-center">{counts}</ScreenBody>
      )}
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => onDone()} />
      </ScreenFooter>
    </>
  );
}
