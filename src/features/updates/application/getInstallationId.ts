import { generateId } from '../../../shared/lib/generateId';
import type { Services } from '../../../shared/ports';
import { JsonStorage } from '../../../shared/storage/JsonStorage';

const INSTALLATION_ID_KEY = 'installationId';

/** A random id that lasts until the app is uninstalled. */
export async function getInstallationId(services: Pick<Services, 'openStorage'>): Promise<string> {
  const storage = new JsonStorage<string>(services.openStorage('installation'));
  const storedId = await storage.readValue(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const newId = generateId();
  await storage.writeValues([[INSTALLATION_ID_KEY, newId]]);
  return newId;
}
