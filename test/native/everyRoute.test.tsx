import { screen } from '@testing-library/react-native';
import { catalogFor } from '@/constants/translations';
import { useOverlays } from '@/stores/overlays';
import { addressOf, NOT_FOUND_ROUTE, ROUTES } from '../support/routes';
import { eventually, openPhoneApp, server } from './support/phoneApp';
import { browserOnlyFaults } from './support/phoneStyles';

const NOT_ON_PHONES = [NOT_FOUND_ROUTE, '/admin', '/reset-password', '/set-up', '/sign-up'];
const { common } = catalogFor('en');

let office;
beforeAll(async () => {
  office = await globalThis.backend.openLongNamedOffice(server);
});

// A question left open would cover the next route.
afterEach(() => useOverlays.setState({ question: null }));

test.each(ROUTES)('%s renders', async (route) => {
  await openPhoneApp(addressOf(route, office), office.member);

  await eventually(() => {
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText(common.loading).length).toBe(0);
  });
  const apologies = [common.crash.title, common.loadFailed, common.missingPage.title].filter((text) =>
    screen.queryByText(text),
  );
  expect(apologies).toEqual(NOT_ON_PHONES.includes(route) ? [common.missingPage.title] : []);
  expect(browserOnlyFaults()).toEqual([]);
});
