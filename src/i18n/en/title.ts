export const title = {
  progress: '{{answeredCount}} of {{totalCount}} answered',
  dilemmas: 'Dilemmas',
  asCharacter: 'As {{name}}',
  answered: 'Answered',
  withFriends: 'With friends',
  start: 'Start',
  seeProfile: 'See profile',
  shareTitle: '{{name}}: what would you do in their place? Find out in Understudy: {{url}}',
  shareDilemma: 'A hard choice from {{name}}. What would you do? Decide in Understudy: {{url}}',
  unavailable: {
    title: 'This title isn’t available',
    dilemma: 'This dilemma isn’t available',
    message: 'It may have left the catalog, or the link may be incomplete.',
    notDownloaded: 'Not on this phone yet',
    answered: 'It has left the catalog, but your answer still counts in your profile.',
  },
} as const;
