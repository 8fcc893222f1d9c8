export const jobList = {
  search: 'Search jobs, clients and notes',
  matchDeposit: 'Match deposit',
  filters: { all: 'All', open: 'Open', unpaid: 'Unpaid', paid: 'Paid' },
  tagFilter: { label: 'Tag', title: 'Filter by tag', all: 'All tags' },
  noFee: 'No fee',
  paymentDetails: 'Payment details',
  totalOwed: 'Total owed',
  laterInMonth: 'Later in {{month}}',
  selection: {
    start: 'Select',
    total: 'Selected',
  },
  empty: {
    open: 'No open jobs right now',
    unpaid: 'Nobody owes you anything',
    paid: 'No job is fully paid yet',
    noResults: 'No jobs match',
    noResultsHint: 'Try another word, or look in all jobs.',
    showAll: 'Show all jobs',
  },
};
