import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Device } from '../../clients/device';
import type { Planner } from '../stores/createPlanner';
import type { Preferences } from '../stores/createPreferences';

export type ScreenClients = Pick<Device, 'clipboard' | 'shareSheet' | 'WallTimePicker'>;

export type Runtime = ScreenClients & { planner: StoreApi<Planner>; preferences: StoreApi<Preferences> };

export const RuntimeScope = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => useContext(RuntimeScope)!;

export const usePlanner = <Slice>(select: (planner: Planner) => Slice): Slice => useStore(useRuntime().planner, select);

export const usePreferences = <Slice>(select: (preferences: Preferences) => Slice): Slice =>
  useStore(useRuntime().preferences, select);
