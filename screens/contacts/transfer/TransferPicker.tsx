import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/design-system/Button';
import { CheckRow } from '@/components/design-system/ChoiceRows';
import { CompactBar } from '@/components/design-system/CompactBar';
import { Row } from '@/components/design-system/Row';
import { Screen, ScreenFooter } from '@/components/design-system/Screen';
import { Tag } from '@/components/design-system/Tag';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { outcomeOf } from '@/domain/contacts/review';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslate } from '@/hooks/useTranslate';
import type { ImportOutcome, PreviewRow } from '@/types/contacts/files';
import { ColumnList } from '../ColumnList';
import { toggled } from '../toggled';
import { describeRow } from './describeRow';
import { FailureNote } from './FailureNote';
import { TransferSummary } from './TransferSummary';
import { kindOf, useRowFilters } from './useRowFilters';

const newAmong = (rows: PreviewRow[]) => rows.filter((row) => kindOf(row) === 'new').map(({ row }) => row);

type TransferPickerProps = {
  title: string;
  direction: 'import' | 'export';
  rows: PreviewRow[];
  isNumbered?: boolean;
  /** Stands above the search field. */
  children: ReactNode;
  /** Resolves with the outcome where the server has the last word on it. */
  run(ticked: Set<number>, onProgress: (done: number) => void): Promise<ImportOutcome | void>;
};

/** Rows to tick, the new ones ticked already; then progress, and a summary. */
export function TransferPicker({ title, direction, rows, isNumbered, children, run }: TransferPickerProps) {
  const t = useTranslate();
  const goBack = useGoBack('/contacts');
  const { refresh } = useWorkspace().contacts;
  const { shown, controls } = useRowFilters(rows);
  const [ticked, setTicked] = useState(() => new Set(newAmong(rows)));
  const [done, setDone] = useState(0);
  const {
    mutate,
    data: outcome,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => (await run(ticked, setDone)) ?? outcomeOf(rows, ({ row }) => ticked.has(row)),
    onSettled: () => void refresh(),
  });

  if (outcome) {
    const badRows = rows.filter(({ problem }) => problem);
    return (
      <Screen>
        <CompactBar title={title} onClose={goBack} />
        <TransferSummary
          direction={direction}
          outcome={outcome}
          badRows={badRows}
          isNumbered={isNumbered}
          onDone={goBack}
        />
      </Screen>
    );
  }

  function renderRow(row: PreviewRow) {
    const lines = describeRow(t, row, isNumbered);
    if (row.problem) return <Row {...lines} trailing={<Tag tone="bad" label={t('contacts.picker.problem')} />} />;
    return (
      <CheckRow
        {...lines}
        tag={row.duplicate && <Tag tone="external" label={t(`contacts.${direction}.duplicate`)} />}
        disabled={isPending}
        checked={ticked.has(row.row)}
        onChange={() => setTicked((before) => toggled(before, row.row))}
      />
    );
  }

  const unticked = newAmong(shown).filter((row) => !ticked.has(row));
  const count = ticked.size;
  const tickMany =
    unticked.length === 0 && count > 0
      ? { label: t('contacts.picker.selectNone'), onPress: () => setTicked(new Set()) }
      : {
          label: t('contacts.picker.selectNew'),
          onPress: () => setTicked(new Set([...ticked, ...unticked])),
        };
  const label =
    isPending && done > 0
      ? t('contacts.picker.progress', { done, count })
      : t(`contacts.${direction}.action`, { count });

  return (
    <Screen>
      <CompactBar
        title={title}
        onClose={goBack}
        actions={!isPending && count + unticked.length > 0 && <Button kind="link" {...tickMany} />}
      />
      <PaneOfflineBanner />
      <ColumnList
        header={
          <>
            {children}
            {controls}
          </>
        }
        items={shown}
        keyOf={({ row }) => String(row)}
        renderRow={renderRow}
      />
      <ScreenFooter>
        <FailureNote error={error} />
        <Button label={label} disabled={count === 0} busy={isPending} onPress={() => mutate()} />
      </ScreenFooter>
    </Screen>
  );
}
