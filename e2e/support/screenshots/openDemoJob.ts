import type { AppPage } from '../AppPage';

export const STAFF_ROLES = ['admin', 'sales', 'supervisor'] as const;

/** Opens the job whose address or customer matches `query`. */
export async function openDemoJob(app: AppPage, query: string): Promise<void> {
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton('Search jobs');
  await app.fillField('Address, customer or job number', query);
  await app.pressButton(new RegExp(query));
}
