import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import type { Scope } from '@/types/calendar';
import { AppText } from '../design-system/AppText';
import { Row } from '../design-system/Row';
import { Sheet } from '../design-system/Sheet';

type Warning = { message?: string; destructive?: boolean };
type Question = Warning & { title: string; scopes: readonly Scope[]; answer(scope: Scope | undefined): void };

/** Asks which occurrences of a repeating event are meant. Render `sheet`; `ask` gives undefined when it is closed. */
export function useScopeQuestion() {
  const t = useTranslate();
  const [question, setQuestion] = useState<Question>();

  const ask = <Offered extends Scope>(title: string, scopes: readonly Offered[], warning?: Warning) =>
    new Promise<Offered | undefined>((resolve) => {
      function answer(chosen: Scope | undefined) {
        setQuestion(undefined);
        resolve(scopes.find((scope) => scope === chosen));
      }
      setQuestion({ ...warning, title, scopes, answer });
    });

  const sheet = question && (
    <Sheet title={question.title} onClose={() => question.answer(undefined)}>
      {!!question.message && (
        <AppText tone="secondary" className="px-4 pb-2">
          {question.message}
        </AppText>
      )}
      {question.scopes.map((scope) => (
        <Row
          key={scope}
          label={t(`calendar.scopes.${scope}`)}
          tone={question.destructive ? 'bad' : 'link'}
          trailing={null}
          onPress={() => question.answer(scope)}
        />
      ))}
    </Sheet>
  );
  return { ask, sheet };
}
