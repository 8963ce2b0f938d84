export const dilemma = {
  numberedHeading: 'Dilemma {{number}}',
  unnumberedHeading: 'Dilemma',
  youAre: 'You are {{name}}',
  yourScene: 'The scene is yours',
  season: 'Season {{number}}',
  spoilers: 'Spoilers',
  question: 'What do you do?',
  confirm: 'Confirm',
  change: 'Change answer',
  seeResult: 'See result',
  next: 'Next dilemma',
  spoilerCover: {
    title: 'Spoilers ahead',
    film: 'This scene gives away part of the film. Have you seen it?',
    series: 'This scene gives away part of the series. Have you seen it?',
    season: 'This scene gives away part of season {{number}}. Have you seen it?',
    reveal: 'I’ve seen it',
    leave: 'Not yet',
  },
  removal: {
    action: 'Remove answer',
    title: 'Remove your answer?',
    message:
      'It will no longer count in your profile or in the statistics. You can answer again at any time.',
    confirm: 'Remove',
    done: 'Answer removed',
  },
} as const;
