import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppRoot } from '@/components/root';
import { useSession } from '@/store/session';
import { testDevice } from '../app/support/device';
import { phoneStore } from '../app/support/phone-store';

const { yard, network, SqliteDatabase } = globalThis.fixtures;

// Loads the real route files up front, so that no test's timeout includes transforming them.
const routes = getMockContext('./app');
for (const file of routes.keys()) routes(file);

configure({ asyncUtilTimeout: 30_000 });

let renderErrors = [];

beforeEach(() => {
  renderErrors = [];
  network.online = true;
  network.socketEvents = [];
  jest.spyOn(console, 'warn').mockImplementation((...args) => renderErrors.push(args));
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    // Responses from the real server arrive outside act(), so those warnings are expected.
    if (!/\bact\(/.test(args[0])) renderErrors.push(args);
  });
});

afterEach(() => expect(renderErrors).toEqual([]));

/** Returns the app's services, with `user` signed in if given. */
export function createServices(user?) {
  return {
    apiUrl: `${yard.url}/api`,
    device: testDevice(phoneStore(new SqliteDatabase()), user?.token),
    fetch: network.fetch,
  };
}

/** React Native throws on a string outside <Text>, but the test renderer does not. */
function reportUnwrappedStrings({ type, children }) {
  if (type === 'Text') return;
  for (const child of children) {
    if (typeof child === 'string')
      renderErrors.push(`String "${child}" is rendered outside <Text>`);
    else reportUnwrappedStrings(child);
  }
}

export function renderApp(services) {
  useSession.setState(useSession.getInitialState());
  let root;
  root = render(
    <Profiler id="app" onRender={() => root && reportUnwrappedStrings(root)}>
      <AppRoot routes={routes} services={services} />
    </Profiler>,
  ).UNSAFE_root;
}

export async function expectText(text: string | RegExp) {
  await screen.findAllByText(text);
}

/** Presses the last match, because screens lower in the stack stay mounted. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
  parent = screen.UNSAFE_root,
) {
  const matches = await within(parent).findAllByRole(role, { name, disabled: false });
  fireEvent.press(matches.at(-1));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The test renderer computes no layout, so `onLayout` fires only when a test asks. */
export function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  const views = screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  for (const view of views)
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist: () => {} });
}

export async function expectOrderOnServer(order, expected) {
  await waitFor(async () =>
    expect(await yard.manager.ok('GET', `/orders/${order.id}`)).toMatchObject(expected),
  );
}
