export const shell = {
  tabs: { calendar: 'Calendar', jobs: 'Jobs', income: 'Income', settings: 'Settings' },
  loading: 'Opening Payday Cat',
  failures: {
    startFailed: {
      title: 'Couldn’t open your records',
      message: 'Nothing has been deleted. Check your free storage, then try again.',
    },
    newerDatabase: {
      title: 'Update Payday Cat to continue',
      message: 'Your records were saved by a newer version of the app. They are untouched.',
    },
    unexpectedError: { title: 'Something went wrong', message: 'Everything you saved is safe.' },
  },
  notFound: { title: 'This link leads nowhere', action: 'Open the calendar' },
};
