import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import type { Quote } from '../../../shared/domain/records';
import { useLastKnownRecord } from '../../../shared/forms';
import { useConfirmDiscard } from '../../../shared/forms/useUnsavedChangesGuard';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import {
  buildPatch,
  type Patch,
  useIsFirstSyncRunning,
  useMutate,
  useRecord,
  useWorkspace,
} from '../../../shared/sync';
import { createQuote, mergeRejectedChanges, updateQuote } from '../application/draftMutations';
import { type QuoteFields, toQuoteFields } from '../domain/quoteFields';
import { useBlankQuote } from './useBlankQuote';
import { useQuoteItems } from './useQuoteItems';

/** The patch keeps its `expectedValues`, so a restored edit still conflicts with changes made since. */
interface StoredEdit {
  quoteId: string | undefined;
  patch: Patch<QuoteFields>;
}

export interface WorkingCopy {
  fields: QuoteFields;
  /** The draft that saving updates. Without one, saving creates a version. */
  draft: Quote | undefined;
  /** Whether the draft being edited has since been sent, superseded or deleted. */
  isDetached: boolean;
  isDirty: boolean;
  isRestored: boolean;
  editFields(changes: Partial<QuoteFields>): void;
  /** Each save resolves to the saved quote's id. */
  saveChanges(): Promise<string>;
  saveAsNewVersion(): Promise<string>;
  clearChanges(): void;
}

function getDraftKey(ownerId: string): string {
  return `quote/${ownerId}`;
}

/** Whether the app was killed while a quote for the lead had unsaved changes. */
export function useHasStoredEdit(leadId: string): boolean {
  const { drafts } = useWorkspace();
  const [hasStoredEdit, setHasStoredEdit] = useState(false);
  useFocusEffect(
    useCallback(() => setHasStoredEdit(drafts.getDraft(getDraftKey(leadId)) !== undefined), [drafts, leadId]),
  );
  return hasStoredEdit;
}

function useStoredEdit({ leadId, rejectionId }: RouteParams['QuoteEditor']): StoredEdit | undefined {
  const { drafts } = useWorkspace();
  const [storedEdit] = useState(() => drafts.getDraft(getDraftKey(rejectionId ?? leadId)));
  return storedEdit as StoredEdit | undefined;
}

/** Whether the first sync has yet to deliver the edited quote, whose changes would apply to a blank one. */
export function useIsEditedQuoteLoading(params: RouteParams['QuoteEditor']): boolean {
  const { quoteId } = useStoredEdit(params) ?? params;
  const quote = useLastKnownRecord('quote', quoteId);
  return useIsFirstSyncRunning() && quoteId !== undefined && !quote;
}

/** Keeps the last known fields when `quote` is deleted or sync drops its items. */
function useSavedFields(quote: Quote | undefined, blankQuote: QuoteFields): QuoteFields {
  const [loadedQuote, setLoadedQuote] = useState(quote);
  if (quote?.items && quote !== loadedQuote) {
    setLoadedQuote(quote);
  }
  useQuoteItems(quote);
  return useMemo(() => (loadedQuote ? toQuoteFields(loadedQuote) : blankQuote), [loadedQuote, blankQuote]);
}

/** The saved quote with the unsaved changes on top. They are stored on each edit, and restored by lead. */
export function useWorkingCopy(params: RouteParams['QuoteEditor']): WorkingCopy {
  const { leadId, rejectionId } = params;
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirmDiscard = useConfirmDiscard();
  const { drafts, queue } = useWorkspace();
  const draftKey = getDraftKey(rejectionId ?? leadId);
  const storedEdit = useStoredEdit(params);
  const [quoteId, setQuoteId] = useState((storedEdit ?? params).quoteId);
  const quote = useRecord('quote', quoteId);
  const draft = quote?.status === 'draft' ? quote : undefined;
  const savedFields = useSavedFields(quote, useBlankQuote());
  const [patch, setPatch] = useState(() => {
    const rejectedChanges = rejectionId
      ? mergeRejectedChanges(queue.listEntries('rejected'), rejectionId)
      : {};
    return storedEdit?.patch ?? buildPatch(savedFields, { ...savedFields, ...rejectedChanges });
  });
  const fields = useMemo(() => ({ ...savedFields, ...patch?.changes }), [savedFields, patch]);

  function clearChanges(): void {
    drafts.deleteDraft(draftKey);
    setPatch(null);
  }

  function editFields(changes: Partial<QuoteFields>): void {
    const newPatch = buildPatch({ ...savedFields, ...patch?.expectedValues }, { ...fields, ...changes });
    if (newPatch) {
      drafts.saveDraft(draftKey, { quoteId, patch: newPatch } satisfies StoredEdit);
      setPatch(newPatch);
    } else {
      clearChanges();
    }
  }

  async function finishSave(savedId: string): Promise<string> {
    setQuoteId(savedId);
    clearChanges();
    // The dependants are not queued again: their edits are in this save, and a send needs a new confirmation.
    if (rejectionId) {
      await queue.discardRejection(rejectionId);
    }
    return savedId;
  }

  async function saveAsNewVersion(): Promise<string> {
    const id = generateId();
    drafts.setSubmitting(draftKey, true);
    try {
      await mutate(createQuote, { id, leadId, fields });
      return await finishSave(id);
    } finally {
      drafts.setSubmitting(draftKey, false);
    }
  }

  async function saveChanges(): Promise<string> {
    if (!draft) {
      return saveAsNewVersion();
    }
    if (patch) {
      await mutate(updateQuote, { id: draft.id, leadId, patch });
    }
    return finishSave(draft.id);
  }

  usePreventRemove(patch !== null, async ({ data }) => {
    // The store changes synchronously, so navigation that directly follows a save is let through.
    if (!drafts.getDraft(draftKey) || (await confirmDiscard())) {
      drafts.deleteDraft(draftKey);
      navigation.dispatch(data.action);
    }
  });

  return {
    fields,
    draft,
    isDetached: quoteId !== undefined && !draft,
    isDirty: patch !== null,
    isRestored: patch === storedEdit?.patch,
    editFields,
    saveChanges,
    saveAsNewVersion,
    clearChanges,
  };
}
