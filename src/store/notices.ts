import {createStore} from 'zustand/vanilla';
import type {ReadFault} from '../storage/layers';

export type Notice =
  | {kind: 'saveFailed' | 'savedAgain' | 'peerIsNewer'}
  | {kind: 'unreadable'; fault: ReadFault}
  | {kind: 'matchesArrived'; count: number};

export interface NoticesState {
  /** The last thing to tell the user; each new value is one toast. */
  latest: Notice | null;
  /** Set while stored data is unreadable, so that no screen passes that off as an empty history. */
  unreadable: ReadFault | null;
  /** True from a failed write until one succeeds. */
  unsaved: boolean;
  post(notice: Notice): void;
  reportUnsaved(unsaved: boolean): void;
  reportUnreadable(fault: ReadFault): void;
}

export const createNoticesStore = () =>
  createStore<NoticesState>((set, get) => ({
    latest: null,
    unreadable: null,
    unsaved: false,
    post: latest => set({latest}),
    reportUnsaved: unsaved =>
      set({unsaved, latest: {kind: unsaved ? 'saveFailed' : 'savedAgain'}}),
    reportUnreadable(fault) {
      if (!get().unreadable)
        set({unreadable: fault, latest: {kind: 'unreadable', fault}});
    },
  }));
