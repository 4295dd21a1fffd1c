import { FakePhone, SAMPLE_PNG_BASE64 } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildJob, buildSession, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import type { RecordSet, Role } from '../../domain/records';

const JOB = buildJob();
const ID = '00000000-0000-4000-8000-0000000000a1';
const PATH = `/files/${ID}`;

/** Pulls `records` onto a phone that has one cached file, named by ID. Resolves to whether the file is kept. */
async function pullOntoCachedFile(role: Role, records: RecordSet) {
  const phone = new FakePhone();
  const name = `${CURRENT_MEMBER_ID}/cache/${ID}-cached`;
  await phone.fileStore.writeBase64(name, SAMPLE_PNG_BASE64);
  stubPulls(phone.network, role, records);
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession(role)));
  await workspace.engine.runCycle();
  return phone.fileStore.files.has(name);
}

test.each([
  ['portalNote', { photoPaths: [PATH] }],
  ['defect', { photoPaths: [PATH] }],
  ['maintenanceRequest', { photoPaths: [PATH] }],
  ['message', { photoPaths: [PATH] }],
  ['colourOption', { imagePath: PATH }],
  ['selection', { lockedOption: { imagePath: PATH } }],
  ['portalQuote', { paperPhotoPath: PATH }],
  ['handover', { signaturePath: PATH }],
  ['variation', { signaturePath: PATH }],
  ['portalQuote', { id: ID }],
  ['variation', { id: ID }],
  ['claim', { id: ID }],
])("keeps a customer's file that a %s names in %j", async (type, fields) => {
  const records = { portalJob: [JOB], [type]: [{ id: 'record', jobId: JOB.id, ...fields }] };

  expect(await pullOntoCachedFile('customer', records)).toBe(true);
});

test("deletes a customer's file that no record names", async () => {
  expect(await pullOntoCachedFile('customer', { portalJob: [JOB] })).toBe(false);
});

test("keeps a staff member's file that no record names", async () => {
  expect(await pullOntoCachedFile('supervisor', { job: [JOB] })).toBe(true);
});
