import type { NavigationProp } from '@react-navigation/native';
import { z } from 'zod';

import type { Role } from '../domain';
import type { RootStackParamList } from '../types/navigation';

/** The fields of a notification's content that select a screen. A system notification stores them. */
export const notificationTargetSchema = z.object({
  kind: z.string(),
  propertyId: z.string(),
  serviceDate: z.string().exactOptional(),
  issueId: z.string().exactOptional(),
  pickupId: z.string().exactOptional(),
});
type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Opens the subject of a notification, or the inbox when it has no screen. */
export function openNotificationTarget(
  navigation: Pick<NavigationProp<RootStackParamList>, 'navigate'>,
  { kind, propertyId, serviceDate, issueId, pickupId }: NotificationTarget,
  role: Role,
): void {
  if (issueId) {
    navigation.navigate('IssueDetail', { issueId });
  } else if (pickupId) {
    navigation.navigate('PickupDetail', { pickupId });
  } else if (kind === 'message_received') {
    navigation.navigate('MessageThread', { propertyId });
  } else if (kind === 'report_ready' || kind === 'report_failed') {
    navigation.navigate('NightlyReports', { propertyId, date: serviceDate });
  } else if (serviceDate && role === 'porter') {
    navigation.navigate('Tabs', { screen: 'Tonight' }, { pop: true });
  } else if (serviceDate) {
    navigation.navigate('PropertyOverview', { propertyId, date: serviceDate });
  } else {
    navigation.navigate('Notifications');
  }
}
