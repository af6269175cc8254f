import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isErrorCode } from '@/constants/translations/errors';
import { useTranslate } from '@/hooks/useTranslate';
import { classes } from '@/lib/classes';
import { AppText } from '../design-system/AppText';
import { Labelled } from './Labelled';

type FieldFrameProps = {
  label: string;
  /** An error code. It takes the hint's place. */
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** What every field shares: its label above, its outline, and its error below. */
export function FieldFrame({ label, error, hint, isFocused, children }: FieldFrameProps) {
  const t = useTranslate();
  const problem = isErrorCode(error) ? t(`errors.${error}`) : undefined;
  const calmOutline = isFocused ? 'border-link' : 'border-outline';
  return (
    <Labelled label={label}>
      <View
        className={classes(
          'min-h-12 flex-row items-center overflow-hidden rounded-control border bg-inset',
          problem ? 'border-bad' : calmOutline,
        )}
      >
        {children}
      </View>
      {!!(problem ?? hint) && (
        <AppText role={problem ? 'alert' : undefined} variant="detail" tone={problem ? 'bad' : 'secondary'}>
          {problem ?? hint}
        </AppText>
      )}
    </Labelled>
  );
}
