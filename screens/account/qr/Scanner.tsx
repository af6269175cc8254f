import { useRef, useState } from 'react';
import { Button } from '@/components/design-system/Button';
import { Sheet } from '@/components/design-system/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';
import { haptic } from '@/lib/haptics';
import { qrApproval } from '@/services/account/qrApproval';
import type { QrRequest } from '@/types/qrLogin';
import { ApprovalSheet } from './ApprovalSheet';
import { Viewfinder } from './Viewfinder';

type Step = { name: 'aiming' | 'reading' } | { name: 'asking'; request: QrRequest } | { name: 'failed'; error: Error };

type ScannerProps = { isPaused: boolean; onAnswered(): void; onCameraFailure(): void };

export function Scanner({ isPaused, onAnswered, onCameraFailure }: ScannerProps) {
  const t = useTranslate();
  const { account, device } = useServices();
  const [step, setStep] = useState<Step>({ name: 'aiming' });
  // The camera can report several frames before the next render, and a second code must not replace the one in question.
  const hasCode = useRef(false);

  const fail = (error: Error) => setStep({ name: 'failed', error });

  function read(text: string) {
    if (hasCode.current) return;
    hasCode.current = true;
    haptic('press');
    setStep({ name: 'reading' });
    qrApproval(account, device)
      .read(text)
      .then((request) => setStep({ name: 'asking', request }), fail);
  }

  function scanAgain() {
    hasCode.current = false;
    setStep({ name: 'aiming' });
  }

  return (
    <>
      <Viewfinder
        isBusy={step.name === 'reading'}
        onScan={step.name === 'aiming' && !isPaused ? read : undefined}
        onCameraFailure={onCameraFailure}
      />
      {step.name === 'asking' && (
        <ApprovalSheet request={step.request} onAnswered={onAnswered} onFailure={fail} onClose={scanAgain} />
      )}
      {step.name === 'failed' && (
        <Sheet
          title={t.failure(step.error)}
          onClose={scanAgain}
          footer={<Button label={t('qrLogin.scanAgain')} onPress={scanAgain} />}
        />
      )}
    </>
  );
}
