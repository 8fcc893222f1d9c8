export const reminders = {
  title: 'Reminders',
  workSection: 'Work',
  moneySection: 'Money',
  timeLabel: '{{name}} reminder time',
  time: 'Remind me at',
  privacyNote: 'Reminders are scheduled on this phone and never show an amount.',
  permissionDenied: 'Notifications are off for Payday Cat, so reminders can’t reach you.',
  allow: 'Turn on',
  syncFailed: 'Couldn’t update your reminders. They’ll be retried with your next change.',
  workTiming: 'The day before',
  kinds: {
    payday: { name: 'Payday', timing: 'On the day, or the last day of a rough payday' },
    overdue: { name: 'Overdue payment', timing: 'The day after a missed payday' },
  },
  workBody: '{{type}} tomorrow',
  paydayBody: 'Payment is due today. Has it arrived?',
  overdueBody: 'This payment is now overdue ({{payday}}).',
};
