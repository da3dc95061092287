import { create } from 'zustand';

type DevState = {
  /** The app is stopped while sample events are written behind its back. */
  stopped: boolean;
  waitingForTab: boolean;
  failNextWrite: boolean;
};

export const useDevState = create<DevState>(() => ({ stopped: false, waitingForTab: false, failNextWrite: false }));
