import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { haptic } from '@/lib/haptics';
import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';

type ChoiceRowProps = Omit<RowProps, 'onPress' | 'trailing'> & { checked: boolean; onChange(checked: boolean): void };

function ChoiceRow({ checked, onChange, ...props }: ChoiceRowProps & Pick<RowProps, 'trailing'>) {
  function toggle() {
    haptic('select');
    onChange(!checked);
  }
  return <Row aria-checked={checked} onPress={toggle} {...props} />;
}

export function CheckRow(props: ChoiceRowProps) {
  const box = (
    <View
      className={classes(
        'h-6 w-6 items-center justify-center rounded-cell',
        props.checked ? 'bg-filled' : 'border-2 border-quiet',
      )}
    >
      {props.checked && <Glyph icon={Check} tone="on-filled" size={16} />}
    </View>
  );
  return <ChoiceRow role="checkbox" trailing={box} {...props} />;
}

export function RadioRow(props: ChoiceRowProps) {
  return <ChoiceRow role="radio" trailing={props.checked ? <Glyph icon={Check} tone="link" /> : null} {...props} />;
}

export function SwitchRow(props: ChoiceRowProps) {
  const track = (
    <View
      className={classes(
        'h-7 w-12 justify-center rounded-full px-0.5',
        props.checked ? 'items-end bg-filled' : 'bg-quiet',
      )}
    >
      <View className="h-6 w-6 rounded-full bg-on-filled" />
    </View>
  );
  return <ChoiceRow role="switch" trailing={track} {...props} />;
}
