/** One file, because Jest loads the whole app and starts a server for each test file. */
import { describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { localPushGateway } from '@/dev/local-push-gateway';
import {
  createServices,
  expectOrderOnServer,
  expectText,
  fillField,
  fireLayoutEvents,
  pressControl,
  renderApp,
} from './helpers';

const { yard, network, password, photo, placeOrder, createGateIn } = globalThis.fixtures;

describe('accounts', () => {
  test('signing in opens the role’s home tab', async () => {
    renderApp(createServices());
    await fillField('Email', yard.trucker.user.email);
    await fillField('Password', password);
    await pressControl('Sign in');
    await expectText('No jobs right now');
  });

  test('signing out removes the stored token', async () => {
    const services = createServices(await yard.addPerson('customer', 'Nia New'));
    renderApp(services);
    await pressControl(/Profile/, 'tab');
    await pressControl(/Sign out/);
    await expectText('Forgot password');
    expect(services.device.token).toBeNull();
  });
});

describe('customer', () => {
  test('places an order at the live quote', async () => {
    renderApp(createServices(await yard.addPerson('customer', 'Ola Orderer')));
    await pressControl('New order');
    await fillField('Container number', 'csqu 305438 3');
    await pressControl('20GP', 'radio');
    await pressControl('Empty storage', 'radio');
    await fillField('Storage days', '3');
    await expectText(/115\.00/);
    await pressControl(/^Change the date/);
    await pressControl('Save');
    await pressControl(/^Change the time/);
    await pressControl('Ok');
    await pressControl('Submit order');
    await expectText('Submitted');
  });

  test('prints the receipt of the order whose notification launched the app', async () => {
    const { order } = await createGateIn();
    const { device } = launchFromNotification(yard.customer, order);
    await pressControl('Print receipt');
    await waitFor(() => expect(device.opened).toEqual(['printer']));
  });

  test('loads a full-size photo with their token', async () => {
    const { order } = await createGateIn({
      condition: 'damaged',
      marks: [{ face: 'doors', kind: 'dent' }],
    });
    launchFromNotification(yard.customer, order);
    await pressControl('View photo 1');
    await expectText('1 of 1');
    fireLayoutEvents();

    const image = await screen.findByLabelText('Photo 1, full size');
    const [{ uri, headers }] = image.props.source;
    expect((await network.fetch(uri, { headers })).status).toBe(200);
  });
});

describe('manager', () => {
  test('accepts an order with a driver from the Inbox', async () => {
    const order = await placeOrder(yard.customer);
    renderApp(createServices(yard.manager));
    await pressControl(
      'Accept with a driver',
      'button',
      await screen.findByLabelText(order.reference),
    );
    await pressControl(/Sam Stacker/, 'radio');
    await pressControl('Accept and assign');
    await expectOrderOnServer(order, { status: 'assigned', driverId: yard.stacker.id });
  });

  test('gets one alert for a notification delivered by both socket and push', async () => {
    const services = createServices(await yard.addPerson('container_manager', 'Pat Push'));
    renderApp({
      ...services,
      pushGateway: localPushGateway(services.apiUrl, services.device.tokens),
    });
    await expectSocketEvents('ready', 2);

    const order = await placeOrder(yard.customer);
    await expectSocketEvents('notification', 2);
    await expectText(order.reference);
    expect(services.device.alerted).toEqual(['New order']);
  });
});

test('the admin sets a price', async () => {
  renderApp(createServices(yard.admin));
  await pressControl(/Storage and delivery/, 'button', await screen.findByLabelText('45HQ'));
  await fillField('Base price', '1,250.50');
  await fillField('Storage per day', '9');
  await pressControl('Save price');
  await expectText(/^\D+1,250\.50$/);
});

describe('driver', () => {
  test('sends a damaged gate-in with every entered field', async () => {
    const { order, services } = await createDriverWithJob();
    renderApp(services);
    await pressControl('Record gate-in');
    await pressControl(/^Photograph: Doors/);
    await pressControl('Damaged', 'radio');
    await pressControl(/^Left/, 'radio');
    await pressControl('Dent', 'checkbox');
    await fillField('Description', '左侧有凹痕');
    await pressControl('Seal, plate and slot');
    await fillField('Yard slot', 'b-07');
    await pressControl('Save gate-in');

    await expectOrderOnServer(order, {
      milestones: [
        {
          condition: 'damaged',
          description: '左侧有凹痕',
          yardSlot: 'B-07',
          marks: [{ face: 'left', kind: 'dent' }],
          photos: [{ label: 'doors', source: 'camera' }],
        },
      ],
    });
  });

  test('gets the gallery and a settings link when camera permission is denied', async () => {
    const { services, device } = await createDriverWithJob();
    device.camera.isAllowed = async () => false;
    renderApp(services);
    await pressControl('Record gate-in');
    await pressControl('Camera');
    await expectText(/1 of 9/);
    await pressControl('Open settings');
    expect(device.opened).toEqual(['gallery', 'settings']);
  });

  test('gets the draft and the pending photo back after the app is killed behind the camera', async () => {
    const { services, device } = await createDriverWithJob();
    renderApp(services);
    await pressControl('Record gate-in');
    await pressControl('Camera');
    await fillField('Description', 'Rust on the sill');
    await expectText(/1 of 9/);
    device.camera.pick = jest.fn(() => new Promise(() => {}));
    await pressControl('Camera');
    await waitFor(() => expect(device.camera.pick).toHaveBeenCalled());
    screen.unmount();

    device.camera.recoverPicked = async () => [async () => photo];
    renderApp(services);
    await expectText(/2 of 9/);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Rust on the sill');
  });

  test('captures a gate-in after an offline start, and it is sent on reconnect', async () => {
    const { driver, order, services, device } = await createDriverWithJob();
    renderApp(services);
    await waitFor(async () =>
      expect(await device.store.read('cache', driver.id)).toContain('"jobs"'),
    );
    screen.unmount();

    device.onNetworkChange = jest.fn(() => () => {});
    network.online = false;
    renderApp(services);
    await pressControl('Record gate-in');
    await pressControl('Camera');
    await pressControl('Good', 'radio');
    await pressControl('Save gate-in');
    await expectText('Pending sync');

    const [networkListener] = device.onNetworkChange.mock.lastCall;
    network.online = true;
    networkListener(true);
    await expectOrderOnServer(order, { milestones: [{ condition: 'good' }] });
    await waitFor(() => expect(screen.queryAllByText('Pending sync').length).toBe(0));
  });
});

function launchFromNotification(user, order) {
  const services = createServices(user);
  services.device.alerts.onOpen = (listener) => {
    listener(order.id);
    return () => {};
  };
  renderApp(services);
  return services;
}

async function expectSocketEvents(type: string, expectedCount: number) {
  await waitFor(() =>
    expect(network.socketEvents.filter((event) => event.type === type)).toHaveLength(expectedCount),
  );
}

/** The driver has one assigned order, and the camera returns one photo. */
async function createDriverWithJob() {
  const driver = await yard.addPerson('stacker_driver', 'Dee Driver');
  const order = await yard.assignedOrder();
  await yard.manager.ok('POST', `/orders/${order.id}/assign`, { driverId: driver.id });
  const services = createServices(driver);
  services.device.roll = [photo];
  return { driver, order, services, device: services.device };
}
