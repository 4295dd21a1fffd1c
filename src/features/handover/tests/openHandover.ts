import { openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildChecklistItem,
  buildHandover,
  buildJob,
  buildJobStage,
  buildMember,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';

export const CUSTOMER = buildMember({ role: 'customer', name: 'Priya Nair' });

export const JOB = buildJob({ status: 'handover', customerMemberId: CUSTOMER.id });
export const COMPLETE_STAGE = buildJobStage({ jobId: JOB.id, state: 'complete' });
export const KEYS_ITEM = buildChecklistItem({ text: 'Keys and remotes' });
export const UNTICKED_HANDOVER = buildHandover({ jobId: JOB.id, checklist: [KEYS_ITEM] });
export const TICKED_HANDOVER = { ...UNTICKED_HANDOVER, checklist: [{ ...KEYS_ITEM, done: true }] };

export const SIGNED_RECORDS: RecordSet = {
  job: [{ ...JOB, status: 'maintenance', handoverDate: '2027-03-15', maintenanceEndsOn: '2098-03-14' }],
  handover: [
    {
      ...TICKED_HANDOVER,
      signerName: 'Arun Nair',
      signaturePath: '/files/signature',
      signedAt: '2027-03-14T22:00:00.000000Z',
    },
  ],
};

/** Opens a handover that is ready to sign. Each type in `records` replaces the default records of that type. */
export async function openHandover(records: RecordSet = {}, role: Role = 'supervisor') {
  if (role === 'customer') {
    const app = await renderApp({
      role,
      records: {
        portalJob: [JOB],
        portalJobStage: [COMPLETE_STAGE],
        handover: [TICKED_HANDOVER],
        ...records,
      },
    });
    await pressButton(/Sign your handover/);
    return app;
  }
  const app = await renderApp({
    role,
    records: {
      member: [CUSTOMER],
      job: [JOB],
      jobStage: [COMPLETE_STAGE],
      handover: [TICKED_HANDOVER],
      ...records,
    },
  });
  await openTab('Jobs');
  await selectOption(/^All/);
  await pressButton(/1 Test Street/);
  await pressButton('Handover');
  return app;
}
