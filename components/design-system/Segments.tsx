import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { classes } from '@/lib/classes';
import { haptic } from '@/lib/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string };

type SegmentsProps<Value> = { label: string; options: Option<Value>[]; value: Value; onChange(value: Value): void };

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  function choose(option: Option<Value>) {
    haptic('select');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-inset px-0.5">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            onPress={() => choose(option)}
            className="min-h-11 shrink grow px-0.5 py-1"
          >
            <View className={classes('grow items-center justify-center rounded-cell px-1.5', isChosen && 'bg-card')}>
              <AppText
                variant="detail"
                weight="semibold"
                tone={isChosen ? 'link' : 'secondary'}
                maxFontSizeMultiplier={TEXT_GROWTH.slight}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
