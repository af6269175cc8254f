import { useRef, useState } from 'react';
import { Button } from '@/components/design-system/Button';
import { Sheet } from '@/components/design-system/Sheet';
import { SECOND } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import { qrApproval } from '@/services/account/qrApproval';
import type { QrRequest } from '@/types/qrLogin';
import { ApprovalSheet } from './ApprovalSheet';
import { Viewfinder } from './Viewfinder';

const TIME_TO_LOOK_AWAY_MS = 4 * SECOND;

type Step = { name: 'aiming' | 'reading' } | { name: 'asking'; request: QrRequest } | { name: 'failed'; error: Error };

type ScannerProps = { isPaused: boolean; onAnswered(): void; onCameraFailure(): void };

export function Scanner({ isPaused, onAnswered, onCameraFailure }: ScannerProps) {
  const t = useTranslate();
  const { account, device } = useServices();
  const [step, setStep] = useState<Step>({ name: 'aiming' });
  // The camera can report several frames before the next render, and a second code must not replace the one in question.
  const codeInQuestion = useRef<string>(undefined);
  const dismissed = useRef<{ code?: string; until: number }>({ until: 0 });

  const fail = (error: Error) => setStep({ name: 'failed', error });

  function read(text: string) {
    const isDismissed = text === dismissed.current.code && device.clock.now() < dismissed.current.until;
    if (isDismissed || codeInQuestion.current !== undefined) return;
    codeInQuestion.current = text;
    haptic('press');
    setStep({ name: 'reading' });
    qrApproval(account, device)
      .read(text)
      .then((request) => setStep({ name: 'asking', request }), fail);
  }

  function scanAgain() {
    codeInQuestion.current = undefined;
    setStep({ name: 'aiming' });
  }

  /** The camera still sees the code, which would bring its sheet straight back. */
  function dismiss() {
    dismissed.current = { code: codeInQuestion.current, until: device.clock.now() + TIME_TO_LOOK_AWAY_MS };
    scanAgain();
  }

  return (
    <>
      <Viewfinder
        isBusy={step.name === 'reading'}
        onScan={step.name === 'aiming' && !isPaused ? read : undefined}
        onCameraFailure={onCameraFailure}
      />
      {step.name === 'asking' && (
        <ApprovalSheet request={step.request} onAnswered={onAnswered} onFailure={fail} onClose={dismiss} />
      )}
      {step.name === 'failed' && (
        <Sheet
          title={t.failure(step.error)}
          onClose={dismiss}
          footer={<Button label={t('qrLogin.scanAgain')} onPress={scanAgain} />}
        />
      )}
    </>
  );
}
