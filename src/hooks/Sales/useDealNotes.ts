import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  createDealNote,
  type DealNoteCreate,
  type DealNoteResponse,
  deleteDealNote,
  listDealNotes,
} from '../../api/generated';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';

interface NoteDraft {
  text: string;
  setText: (text: string) => void;
  saveNote: () => void;
}

export function useDealNotes(dealId: string): PagedQuery<DealNoteResponse> {
  return usePagedQuery({
    queryKey: ['dealNotes', dealId],
    fetchPage: (cursor, options) => listDealNotes(dealId, { cursor }, options),
    meta: { refreshOn: ['deal.changed'], recordId: dealId },
  });
}

export function useDealNoteDraft(dealId: string): NoteDraft {
  // The id changes with the text, so a double tap or a retry stores the note once.
  const [draft, setDraft] = useState({ clientId: '', body: '' });
  const createNote = useApiMutation({
    mutationFn: (note: DealNoteCreate) => createDealNote(dealId, note),
    changes: ['deal.changed'],
    successMessage: 'Note added',
    onSuccess: (_result, note) =>
      setDraft((current) => (current === note ? { ...note, body: '' } : current)),
  });
  return {
    text: draft.body,
    setText: (body) => setDraft({ clientId: randomUUID(), body }),
    saveNote: () => createNote.mutate(draft),
  };
}

export function useDeleteDealNote(noteId: string): ApiMutation {
  return useApiMutation({ mutationFn: () => deleteDealNote(noteId), changes: ['deal.changed'] });
}
