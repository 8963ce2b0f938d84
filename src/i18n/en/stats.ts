export const stats = {
  title: 'How others chose',
  voteCount_one: '{{count, number}} vote',
  voteCount_other: '{{count, number}} votes',
  breakdownLabel: 'Breakdown',
  breakdowns: {
    all: 'Everyone',
    age: 'By age',
    country: 'By country',
  },
  you: 'You',
  other: 'Other',
  locked: 'Statistics unlock at {{threshold}} votes (now {{total}})',
  noGroups:
    'No group is large enough yet. To keep answers anonymous, each needs at least {{threshold}} votes.',
  loadFailed: 'Couldn’t load the statistics.',
  browser: {
    title: 'You and others',
    description: 'Statistics for every dilemma you answered',
    openDilemma: 'Open the dilemma',
    orderLabel: 'Sort by',
    orders: {
      recent: 'Recent',
      minority: 'In the minority',
      divided: 'Most divided',
    },
    agreement: '{{percentage}} chose as you did',
  },
} as const;
