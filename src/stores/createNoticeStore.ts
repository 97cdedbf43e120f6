import { createStore, type StoreApi } from 'zustand';
import { COMMON_STRINGS } from '../strings/commonStrings';

const NOTICE_DURATION_MS = 5000;

export interface NoticeAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface Notice {
  readonly id: number;
  readonly kind: 'success' | 'error' | 'undo';
  readonly message: string;
  readonly action?: NoticeAction;
}

export interface NoticeState {
  readonly notices: readonly Notice[];
  showSuccess: (message: string) => void;
  showError: (message: string, action?: NoticeAction) => void;
  /** Returns the notice's id. */
  offerUndo: (message: string, onUndo: () => void) => number;
  dismissNotice: (noticeId: number) => void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  let lastNoticeId = 0;

  return createStore((set, get) => {
    // A notice with Undo always stays for its full duration; any other is replaced by the next.
    function addNotice(notice: Omit<Notice, 'id'>): number {
      lastNoticeId += 1;
      const id = lastNoticeId;
      set({ notices: [{ ...notice, id }, ...get().notices.filter(({ kind }) => kind === 'undo')] });
      setTimeout(() => get().dismissNotice(id), NOTICE_DURATION_MS);
      return id;
    }

    return {
      notices: [],
      showSuccess: (message) => addNotice({ kind: 'success', message }),
      showError: (message, action) => addNotice({ kind: 'error', message, action }),
      offerUndo: (message, onUndo) =>
        addNotice({
          kind: 'undo',
          message,
          action: { label: COMMON_STRINGS.undo, onPress: onUndo },
        }),
      dismissNotice: (noticeId) =>
        set({ notices: get().notices.filter(({ id }) => id !== noticeId) }),
    };
  });
}
