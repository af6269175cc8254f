import { Screen, ScreenBody } from '@/components/design-system/Screen';
import { OfflineBanner } from '@/components/OfflineBanner';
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
          <OfflineBanner />
          <ScreenBody>
            <ContactHeading contact={contact} />
            <ContactFacts contact={contact} />
            <ContactStanding contact={contact} />
          </ScreenBody>
        </Screen>
      )}
    </RoutedContact>
  );
}
