import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useAppSelector } from '../redux/hooks';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AnnouncementsScreen } from '../screens/Announcements/AnnouncementsScreen';
import { BrandingScreen } from '../screens/Branding/BrandingScreen';
import { BuildingsScreen } from '../screens/Buildings/BuildingsScreen';
import { BuildingUnitsScreen } from '../screens/BuildingUnits/BuildingUnitsScreen';
import { CancelServicesScreen } from '../screens/CancelServices/CancelServicesScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { CompanySettingsScreen } from '../screens/CompanySettings/CompanySettingsScreen';
import { ComplianceScreen } from '../screens/Compliance/ComplianceScreen';
import { DeactivatedScreen } from '../screens/Deactivated/DeactivatedScreen';
import { HoursScreen } from '../screens/Hours/HoursScreen';
import { InviteScreen } from '../screens/Invite/InviteScreen';
import { IssueDetailScreen } from '../screens/IssueDetail/IssueDetailScreen';
import { MessageThreadScreen } from '../screens/MessageThread/MessageThreadScreen';
import { NewAnnouncementScreen } from '../screens/NewAnnouncement/NewAnnouncementScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { OwnShiftsScreen } from '../screens/OwnShifts/OwnShiftsScreen';
import { PeopleScreen } from '../screens/People/PeopleScreen';
import { PersonDetailScreen } from '../screens/PersonDetail/PersonDetailScreen';
import { PhotoArchiveScreen } from '../screens/PhotoArchive/PhotoArchiveScreen';
import { PhotoRetentionScreen } from '../screens/PhotoRetention/PhotoRetentionScreen';
import { PickupDetailScreen } from '../screens/PickupDetail/PickupDetailScreen';
import { PropertiesScreen } from '../screens/Properties/PropertiesScreen';
import { PropertyFormScreen } from '../screens/PropertyForm/PropertyFormScreen';
import { PropertyOverviewScreen } from '../screens/PropertyOverview/PropertyOverviewScreen';
import { PropertySetupScreen } from '../screens/PropertySetup/PropertySetupScreen';
import { ReportIssueScreen } from '../screens/ReportIssue/ReportIssueScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { ResidentContactsScreen } from '../screens/ResidentContacts/ResidentContactsScreen';
import { ResidentQrScreen } from '../screens/ResidentQr/ResidentQrScreen';
import { RouteFormScreen } from '../screens/RouteForm/RouteFormScreen';
import { RouteRunScreen } from '../screens/RouteRun/RouteRunScreen';
import { RoutesScreen } from '../screens/Routes/RoutesScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { ScheduledServiceScreen } from '../screens/ScheduledService/ScheduledServiceScreen';
import { ShiftSummaryScreen } from '../screens/ShiftSummary/ShiftSummaryScreen';
import { BuildingOrderScreen } from '../screens/SortOrder/BuildingOrderScreen';
import { UnitOrderScreen } from '../screens/SortOrder/UnitOrderScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { UnitHistoryScreen } from '../screens/UnitHistory/UnitHistoryScreen';
import { UnitImportScreen } from '../screens/UnitImport/UnitImportScreen';
import { UnitResultsScreen } from '../screens/UnitResults/UnitResultsScreen';
import type { RootStackParamList } from '../types/navigation';
import { TABS_BY_ROLE } from './RoleTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe to the right anywhere goes back, which conflicts with the swipe on a unit. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootStack(): ReactElement {
  const { role } = useCurrentUser();
  const isDeactivated = useAppSelector(state => state.auth.isDeactivated);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isDeactivated ? (
        <Stack.Screen name="Deactivated" component={DeactivatedScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TABS_BY_ROLE[role]} />
      )}
      <Stack.Screen name="AccountSettings" component={AccountScreen} />
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen name="Branding" component={BrandingScreen} />
      <Stack.Screen name="BuildingOrder" component={BuildingOrderScreen} />
      <Stack.Screen name="Buildings" component={BuildingsScreen} />
      <Stack.Screen name="BuildingUnits" component={BuildingUnitsScreen} />
      <Stack.Screen name="CancelServices" component={CancelServicesScreen} />
      <Stack.Screen
        name="Capture"
        component={CaptureScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
      <Stack.Screen name="Compliance" component={ComplianceScreen} />
      <Stack.Screen name="Hours" component={HoursScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="MessageThread" component={MessageThreadScreen} />
      <Stack.Screen name="NewAnnouncement" component={NewAnnouncementScreen} />
      <Stack.Screen name="NightlyReports" component={ReportsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="OwnShifts" component={OwnShiftsScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
      <Stack.Screen name="PhotoArchive" component={PhotoArchiveScreen} />
      <Stack.Screen name="PhotoRetention" component={PhotoRetentionScreen} />
      <Stack.Screen name="PickupDetail" component={PickupDetailScreen} />
      <Stack.Screen name="Properties" component={PropertiesScreen} />
      <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
      <Stack.Screen
        name="PropertyOverview"
        component={PropertyOverviewScreen}
      />
      <Stack.Screen name="PropertySetup" component={PropertySetupScreen} />
      <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
      <Stack.Screen
        name="ResidentContacts"
        component={ResidentContactsScreen}
      />
      <Stack.Screen name="ResidentQr" component={ResidentQrScreen} />
      <Stack.Screen name="RouteForm" component={RouteFormScreen} />
      <Stack.Screen
        name="RouteRun"
        component={RouteRunScreen}
        options={EDGE_SWIPE_OPTIONS}
      />
      <Stack.Screen name="Routes" component={RoutesScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen
        name="ScheduledService"
        component={ScheduledServiceScreen}
      />
      <Stack.Screen name="ShiftSummary" component={ShiftSummaryScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="UnitHistory" component={UnitHistoryScreen} />
      <Stack.Screen name="UnitImport" component={UnitImportScreen} />
      <Stack.Screen name="UnitOrder" component={UnitOrderScreen} />
      <Stack.Screen name="UnitResults" component={UnitResultsScreen} />
    </Stack.Navigator>
  );
}
