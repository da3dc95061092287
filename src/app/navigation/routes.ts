import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScheduledPlan } from '../../entities/schedule';
import type { TaskDraft } from '../../usecases/edits/saveTask';

/** The screens that work on one event. */
export type PlanRoutes = {
  EventDetail: { eventId: string };
  EditEvent: { eventId: string };
  DuplicateEvent: { eventId: string };
  /** With neither `taskId` nor `draft`, the form starts empty. */
  TaskForm: { eventId: string; taskId?: string; draft?: TaskDraft };
  Vendors: { eventId: string };
  Timeline: { eventId: string };
  Export: { eventId: string };
};

export type EventsRoutes = PlanRoutes & { EventList: undefined; NewEvent: undefined };

export type EventsScreenProps<Name extends keyof EventsRoutes> = NativeStackScreenProps<EventsRoutes, Name>;

export type PlanScreenProps<Name extends keyof PlanRoutes> = EventsScreenProps<Name> & { scheduled: ScheduledPlan };

export type SettingsRoutes = {
  SettingsHome: undefined;
  Method: undefined;
  Privacy: undefined;
  LicenceList: undefined;
  Licence: { name: string };
};

export type SettingsScreenProps<Name extends keyof SettingsRoutes> = NativeStackScreenProps<SettingsRoutes, Name>;
