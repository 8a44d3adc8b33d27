import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExceptionStatus, Role, UnitCounts } from '../domain';

export interface PickupException {
  status: ExceptionStatus;
  reason: string;
}

/** The screens of a signed-out user. */
export type AuthStackParamList = {
  ForgotPassword: { email: string };
  SignIn: undefined;
};

/** The tabs of all roles. Each role's navigator has a subset. */
export type TabParamList = {
  Account: undefined;
  Analytics: undefined;
  Issues: undefined;
  Live: undefined;
  Messages: undefined;
  Reports: undefined;
  Setup: undefined;
  Tonight: undefined;
};

/** The screens of a signed-in user. Each opens above `Tabs`. */
export type RootStackParamList = {
  AccountSettings: undefined;
  Announcements: { propertyId: string };
  Branding: undefined;
  BuildingOrder: { propertyId: string };
  BuildingUnits: { buildingId: string };
  Buildings: { propertyId: string };
  CancelServices: {
    serviceDate: string;
    region?: string;
    propertyId?: string;
    scheduledServiceId?: string;
  };
  Capture: {
    assignmentId: string;
    unitId: string;
    exception?: PickupException;
  };
  ChangePassword: undefined;
  CompanySettings: undefined;
  Compliance: { propertyId: string };
  Deactivated: undefined;
  Hours: undefined;
  Invite: { role?: Role; propertyId?: string } | undefined;
  IssueDetail: { issueId: string };
  MessageThread: {
    propertyId: string;
    refPickupId?: string;
    refUnitId?: string;
  };
  NewAnnouncement: { propertyId: string };
  NightlyReports: { propertyId?: string; date?: string } | undefined;
  Notifications: undefined;
  OwnShifts: undefined;
  People: undefined;
  PersonDetail: { userId: string };
  PhotoArchive: { propertyId?: string; date?: string } | undefined;
  PhotoRetention: undefined;
  PickupDetail: { pickupId: string };
  Properties: undefined;
  PropertyForm: { propertyId: string } | undefined;
  PropertyOverview: { propertyId: string; date?: string };
  PropertySetup: { propertyId: string };
  ReportIssue: { propertyId?: string; unitId?: string };
  ResidentContacts: { propertyId: string };
  ResidentQr: { propertyId: string };
  RouteForm: { propertyId: string; routeId?: string };
  RouteRun: { assignmentId: string };
  Routes: { propertyId: string };
  Schedule: { propertyId: string } | undefined;
  ScheduledService: { scheduledServiceId: string };
  /** Takes figures, because the assignment may stop being current at clock-out. */
  ShiftSummary: {
    propertyName: string;
    timezone: string;
    clockInAt: string;
    clockOutAt: string;
    counts: UnitCounts;
  };
  Sync: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The history starts at `endDate` and goes back; without it, at the latest service date. */
  UnitHistory: { unitId: string; endDate?: string };
  UnitImport: { propertyId: string };
  UnitOrder: { buildingId: string };
  UnitResults: {
    propertyId: string;
    date: string;
    buildingId?: string;
    filter?: 'exceptions' | 'flagged' | 'pending';
  };
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  NativeStackScreenProps<AuthStackParamList, Name>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
