import { useStore } from 'zustand';
import { useErrorToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../contexts';
import type { DraftKind, DraftsByKind } from './draftKinds';

/** State that survives a restart. `draft` is null if there is none. */
export function useDraft<Kind extends DraftKind>(kind: Kind, id: string) {
  type Draft = DraftsByKind[Kind] | null;
  const { drafts } = useAccount();
  const showError = useErrorToast();
  return {
    draft: useStore(drafts.state, () => drafts.getDraft(kind, id)),
    /** A failed write is shown in a toast. */
    updateDraft(getNextDraft: (current: Draft) => Draft): void {
      drafts
        .setDraft(kind, id, getNextDraft(drafts.getDraft(kind, id)))
        .catch(showError);
    },
  };
}
