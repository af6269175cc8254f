import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { TEXT_GROWTH } from '@/constants/tokens';
import { useTranslate } from '@/hooks/useTranslate';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

type SearchBoxProps = AppTextInputProps & { value: string; onChangeText(text: string): void };

export function SearchBox(props: SearchBoxProps) {
  const t = useTranslate();
  return (
    <View className="flex-row items-center rounded-control border border-inset bg-inset pl-3 web:focus-within:border-link">
      <Glyph icon={Search} size={18} />
      <AppTextInput
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={TEXT_GROWTH.slight}
        className="min-h-11 flex-1 px-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} tone="secondary" label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
