import { QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createServices } from '@/services/createServices';
import { testPhone } from '../../support/device';

export const { server, createCompany, createRoom, signUp } = globalThis.backend;

// Counted rather than timed: with an empty cache, Jest holds up this process for as long as it compiles a screen.
const TRIES = 150;

// A reply that comes after its test has ended is cached for a day, by a timer that would keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, milliseconds) => setTimeout(task, milliseconds).unref(),
  setInterval: (task, milliseconds) => setInterval(task, milliseconds).unref(),
  clearTimeout,
  clearInterval,
});

let quit;
afterEach(() => {
  cleanup();
  quit?.();
});

/** Renders the app's real routes at a path, against the real backend. `parts` replace or add to the device's. */
export async function openPhoneApp(path, member, parts = {}) {
  const phone = Object.assign(testPhone(server, globalThis.backend.network), parts);
  const services = createServices(phone);
  if (member) await services.account.signIn({ email: member.email, password: member.password });
  const stop = services.start();
  quit = () => {
    stop();
    services.queryClient.clear();
  };

  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ExpoRoot context={getMockContext('app')} location={path} />
      </QueryClientProvider>
    </ServicesContext>,
  );
  // The server and the socket answer in their own time, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { phone, services };
}

/**
 * Retries a query or an assertion until it passes. Use this rather than `findBy` or `waitFor`: they poll on a fixed
 * interval, which a slow query fills completely, so that the server in this process never gets to answer.
 */
export async function eventually(check) {
  for (let tries = 1; ; tries++) {
    await new Promise((resume) => setTimeout(resume, 150));
    try {
      return await check();
    } catch (error) {
      if (tries === TRIES) throw error;
    }
  }
}

export const expectShown = (text) => eventually(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

export async function press(name, role = 'button') {
  fireEvent.press((await eventually(() => screen.getAllByRole(role, { name, disabled: false, busy: false }))).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text);
}
