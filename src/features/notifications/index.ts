export { InboxButton } from './components/InboxButton';
export { NotificationReceiver } from './components/NotificationReceiver';
export { NotificationSettingsRow } from './components/NotificationSettingsRow';
export {
  NotificationPermissionBanner,
  NotificationsDeniedBanner,
  PermissionNotice,
} from './components/PermissionNotice';
export {
  clearNotifications,
  replaceScheduledNotifications,
  showMissedNotifications,
  type Reminder,
} from './delivery';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { useIsCategoryEnabled } from './hooks/useNotificationSettings';
export { InboxScreen } from './screens/InboxScreen';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
