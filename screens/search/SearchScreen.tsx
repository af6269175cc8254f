import { useLocalSearchParams } from 'expo-router';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { View } from 'react-native';
import { ArrowKeys } from '@/components/design-system/ArrowKeys';
import { CompactBar } from '@/components/design-system/CompactBar';
import { EmptyState } from '@/components/design-system/EmptyState';
import { Screen } from '@/components/design-system/Screen';
import { SearchBox } from '@/components/design-system/SearchBox';
import { Segments } from '@/components/design-system/Segments';
import { titleOf } from '@/domain/chat/rooms';
import { useRoom, useViewpoint } from '@/hooks/chat/useChat';
import { useGoBack } from '@/hooks/useGoBack';
import { useSettled } from '@/hooks/useSettled';
import { useTranslate } from '@/hooks/useTranslate';
import { MAX_QUERY_LENGTH } from '@/types/search';
import { SearchResults } from './SearchResults';

const SCOPES = ['thisChat', 'allChats'] as const;

type SearchParams = { in?: string; q?: string };

function MessageSearch({ params }: { params: SearchParams }) {
  const t = useTranslate();
  const room = useRoom(params.in ?? '');
  const viewpoint = useViewpoint();
  const goBack = useGoBack(room ? `/chats/${room.id}` : '/chats');
  const [typed, setTyped] = useState(String(params.q ?? ''));
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('thisChat');
  const query = useSettled(typed.trim());
  const searchedRoom = scope === 'thisChat' ? room : undefined;

  return (
    <Screen>
      <CompactBar
        title={t('search.title')}
        subtitle={searchedRoom ? titleOf(searchedRoom, viewpoint) : t('search.allChats')}
        onBack={goBack}
      />
      <View className="w-full max-w-2xl flex-1 self-center">
        <ArrowKeys>
          <View className="gap-3 p-4">
            <SearchBox
              autoFocus
              label={t('search.field')}
              maxLength={MAX_QUERY_LENGTH}
              value={typed}
              onChangeText={setTyped}
            />
            {room && (
              <Segments
                label={t('search.scope')}
                options={SCOPES.map((value) => ({ value, label: t(`search.${value}`) }))}
                value={scope}
                onChange={(chosen) => setScope(chosen)}
              />
            )}
          </View>
          {query ? (
            <SearchResults query={query} roomId={searchedRoom?.id} />
          ) : (
            <EmptyState icon={TextSearch} title={t('search.promptTitle')} message={t('search.promptMessage')} />
          )}
        </ArrowKeys>
      </View>
    </Screen>
  );
}

/** `/chats/search`, with `?in=<roomId>` to begin in one room and `?q=` to begin with a query. */
export function SearchScreen() {
  const params = useLocalSearchParams<SearchParams>();
  // A link to a search reuses the screen if it is open.
  return <MessageSearch key={params.q} params={params} />;
}
