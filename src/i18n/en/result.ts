export const result = {
  yourChoice: 'Your choice',
  saved: 'Answer saved.',
  unavailable: 'This result isn’t available',
  onScreen: 'On screen',
  onScreenSame: 'On screen · Same as you',
  concept: 'The idea behind it:',
  discussion: 'Talk about it',
  backToTitle: {
    film: 'Back to title',
    series: 'Back to title',
  },
  rejected: 'The server didn’t accept this answer.',
  review: 'Review',
} as const;
