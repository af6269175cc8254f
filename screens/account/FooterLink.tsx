import { View } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { TEXT_GROWTH } from '@/constants/tokens';

type FooterLinkProps = { question: string; label: string; onPress(): void };

export function FooterLink({ question, label, onPress }: FooterLinkProps) {
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-center">
      <AppText tone="secondary" maxFontSizeMultiplier={TEXT_GROWTH.limited}>
        {question}
      </AppText>
      <Button kind="link" role="link" label={label} onPress={onPress} />
    </View>
  );
}
