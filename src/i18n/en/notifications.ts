export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Updates that need your attention will appear here.',
  permission: {
    message: 'Turn on notifications to hear about updates as they happen.',
    allow: 'Turn on',
    openSettings: 'Settings',
  },
  titles: {
    issue_reported: 'New issue',
    issue_no_manager: 'No manager to notify',
    issue_undelivered: 'Issue not delivered',
    message_received: 'New message',
    assignment_added: 'Route assigned',
    assignment_removed: 'Route removed',
    route_changed: 'Schedule update',
    service_cancelled: 'Service cancelled',
    service_restored: 'Service is back on',
    late_start: 'No clock-in yet',
    service_missed: 'Not serviced',
    report_ready: 'Nightly report',
    report_failed: 'Report not sent',
    return_visit_requested: 'Return visit requested',
    return_visit_completed: 'Return visit done',
  },
  bodies: {
    issue_reported: '{{issue}}',
    issue_no_manager: '{{issue}}. Link a manager to this property to send it.',
    issue_undelivered:
      '{{issue}}. No manager has received it yet. Contact them directly.',
    message_received: '{{senderName}}: {{messageBody}}',
    message_without_text: '{{senderName}} sent an attachment.',
    assignment_added: "You're on this route for {{date}}.",
    assignment_removed: "You're no longer on this route for {{date}}.",
    route_changed:
      'Your nights here: {{weekdays}}, {{window}}. Starts {{date}}.',
    route_without_weekdays:
      'From {{date}}, this is no longer one of your regular routes.',
    service_cancelled: 'No service on {{date}}: {{reason}}',
    service_restored: 'Service on {{date}} will run as scheduled.',
    late_start:
      'No clock-in has arrived for {{date}}. The porter may be late or have no signal.',
    service_missed: 'The window on {{date}} ended and no clock-in has arrived.',
    report_ready: 'The report for {{date}} is ready.',
    report_failed: "The report for {{date}} couldn't be sent to its managers.",
    return_visit_requested:
      'Unit {{unitNumber}} needs another pickup. {{note}}',
    return_visit_completed: 'The porter went back to Unit {{unitNumber}}.',
  },
};
