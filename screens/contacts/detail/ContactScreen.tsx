import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { PaneOfflineBanner } from '@/components/OfflineBanner';
import { ClientOverview } from '../../clients/ClientOverview';
import { TiedClient } from '../../clients/TiedClient';
import { RoutedContact } from '../RoutedContact';
import { ContactBar } from './ContactBar';
import { ContactFacts } from './ContactFacts';
import { ContactHeading } from './ContactHeading';
import { ContactStanding } from './ContactStanding';

export function ContactScreen() {
  return (
    <RoutedContact>
      {(contact) => (
        <Screen key={contact.id}>
          <ContactBar contact={contact} />
          <PaneOfflineBanner />
          <ScreenBody>
            <ContactHeading contact={contact} />
            {contact.type !== 'person' && <ClientOverview client={contact} />}
            <ContactFacts contact={contact} />
            {contact.type === 'person' && <TiedClient subject={{ kind: 'person', id: contact.id }} />}
            <ContactStanding contact={contact} />
          </ScreenBody>
        </Screen>
      )}
    </RoutedContact>
  );
}
