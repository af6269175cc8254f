import { useState } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import type { Scope } from '@/types/calendar';
import { Row } from '../design-system/Row';
import { Sheet } from '../design-system/Sheet';

type Question = { title: string; scopes: readonly Scope[]; answer(scope: Scope | undefined): void };

/** Asks which occurrences of a repeating event are meant. Render `sheet`; `ask` gives undefined when it is closed. */
export function useScopeQuestion() {
  const t = useTranslate();
  const [question, setQuestion] = useState<Question>();

  const ask = <Offered extends Scope>(title: string, scopes: readonly Offered[]) =>
    new Promise<Offered | undefined>((resolve) => {
      function answer(chosen: Scope | undefined) {
        setQuestion(undefined);
        resolve(scopes.find((scope) => scope === chosen));
      }
      setQuestion({ title, scopes, answer });
    });

  const sheet = question && (
    <Sheet title={question.title} onClose={() => question.answer(undefined)}>
      {question.scopes.map((scope) => (
        <Row key={scope} label={t(`calendar.scopes.${scope}`)} onPress={() => question.answer(scope)} />
      ))}
    </Sheet>
  );
  return { ask, sheet };
}
