import { useLocalSearchParams } from 'expo-router';
import { useGoBack } from '@/hooks/useGoBack';
import { RoutedContact } from '../contacts/RoutedContact';
import { ClientEventEditor } from './ClientEventEditor';

export function ScheduleScreen() {
  const goBack = useGoBack(`/contacts/${useLocalSearchParams<{ contactId: string }>().contactId}`);
  return <RoutedContact lingers>{(client) => <ClientEventEditor client={client} onClose={goBack} />}</RoutedContact>;
}
