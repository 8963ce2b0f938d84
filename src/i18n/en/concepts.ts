export const concepts = {
  title: 'Ideas',
  description: 'The questions from ethics and psychology that films keep coming back to.',
  searchPlaceholder: 'Search ideas',
  empty: 'No ideas yet',
  emptyMessage: 'They arrive with the catalog.',
  noMatches: 'Try another word, in English or Russian.',
  showAll: 'Show all ideas',
  unavailable: 'This idea isn’t available',
  yourChoices: 'Your choices, side by side',
  unanswered: 'Still to answer',
  noDilemmas: 'No dilemma raises this idea yet.',
} as const;
