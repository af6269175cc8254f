import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../design-system/AppText';

type LabelledProps = { label: string; children: ReactNode };

/** A part of a form, with its label above. */
export function Labelled({ label, children }: LabelledProps) {
  return (
    <View className="gap-1.5">
      <AppText variant="detail" weight="semibold" tone="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
