import Search from 'lucide-react-native/icons/search';
import { Platform } from 'react-native';
import { AppText } from '@/components/design-system/AppText';
import { Glyph } from '@/components/design-system/Glyph';
import { Touchable } from '@/components/design-system/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { openSearch } from '@/stores/oneSearch';

/** The rail's way to the one search, which in a browser also teaches the shortcut. */
export function SearchButton() {
  const t = useTranslate();
  return (
    <Touchable
      label={t('search.one.title')}
      onPress={openSearch}
      className="min-h-16 w-20 items-center justify-center gap-1"
    >
      <Glyph icon={Search} tone="quiet" size={24} />
      <AppText variant="caption" tone="quiet">
        {t(Platform.OS === 'web' ? 'search.one.shortcut' : 'common.search')}
      </AppText>
    </Touchable>
  );
}
