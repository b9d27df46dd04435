import { createApi } from '../api';
import type { Services } from '../services';
import { sessionOf } from '../session';
import { apiCourier } from './courier';
import { Logbook } from './logbook';
import { Sender } from './sender';

/** Sends the signed-in person's records with no screen open. Whatever fails here signs nobody out. */
export async function sendInBackground(services: Services): Promise<void> {
  const token = await services.device.tokens.read();
  if (!token) return;
  const logbook = new Logbook(services.device.store, sessionOf(token).viewer.id);
  await new Sender(logbook, apiCourier(createApi(services, { token }))).flush();
}
