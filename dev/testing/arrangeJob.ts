// Arranges one home's history through the API, from its lead to its handover.
import { randomUUID } from 'node:crypto';
import { buildRequest, type Schemas } from '../../src/shared/api';
import type { Handover, Job, JobStage, Lead, Quote } from '../../src/shared/domain/records';
import type { TestUser } from './arrangeCompany';

export function createLead({ api }: TestUser, body: Schemas['LeadCreate']): Promise<Lead> {
  return api.sendRequest(buildRequest('post', '/leads', { body }));
}

/** Creates and sends a quote of one item. */
export async function sendQuote({ api }: TestUser, leadId: string, total: string): Promise<Quote> {
  const items = [{ description: 'Base house', qty: '1', unit: 'each', unitPrice: total }];
  const draft = await api.sendRequest(buildRequest('post', '/quotes', { body: { leadId, items } }));
  return api.sendRequest(
    buildRequest('post', '/quotes/{quote_id}/send', {
      path: { quote_id: draft.id },
      body: { expectedTotal: total },
    }),
  );
}

export async function acceptQuote({ api }: TestUser, quoteId: string): Promise<void> {
  await api.sendRequest(buildRequest('post', '/quotes/{quote_id}/accept', { path: { quote_id: quoteId } }));
}

export function convertLead({ api }: TestUser, leadId: string, body: Schemas['LeadConvert']): Promise<Job> {
  return api.sendRequest(
    buildRequest('post', '/leads/{lead_id}/convert', { path: { lead_id: leadId }, body }),
  );
}

export async function completeStage({ api }: TestUser, stage: JobStage): Promise<void> {
  for (const item of stage.checklist) {
    const path = { stage_id: stage.id, item_id: item.id };
    await api.sendRequest(
      buildRequest('put', '/stages/{stage_id}/checklist/{item_id}', { path, body: { done: true } }),
    );
  }
  await api.sendRequest(
    buildRequest('post', '/stages/{stage_id}/complete', { path: { stage_id: stage.id } }),
  );
}

export async function tickHandoverChecklist({ api }: TestUser, handover: Handover): Promise<void> {
  for (const item of handover.checklist) {
    const path = { handover_id: handover.id, item_id: item.id };
    await api.sendRequest(
      buildRequest('put', '/handovers/{handover_id}/checklist/{item_id}', { path, body: { done: true } }),
    );
  }
}

/** Resolves to the file's path. */
async function uploadImage({ api }: TestUser, imageBase64: string): Promise<string> {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('file', new Blob([Buffer.from(imageBase64, 'base64')]));
  return (await api.sendRequest<Schemas['UploadedFile']>({ method: 'post', url: '/files', body })).path;
}

/** The test server handles the request as if it were sent at `signedAt`. */
export async function signHandover(
  user: TestUser,
  jobId: string,
  signatureBase64: string,
  signedAt: Date,
): Promise<void> {
  const signaturePath = await uploadImage(user, signatureBase64);
  const body = { jobId, signerName: user.session.account.name, signaturePath };
  const headers = { 'X-Test-Time': signedAt.toISOString() };
  await user.api.fetchResponse(buildRequest('post', '/handover/sign', { body }), { headers });
}
