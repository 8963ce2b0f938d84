export const about = {
  title: 'About',
  version: 'Version {{version}}',
  sections: {
    purpose: {
      title: 'Not therapy',
      text: 'Understudy is for entertainment and self-discovery. Your profile is not a validated psychological test or a diagnosis, and the app is no substitute for therapy.',
    },
    stored: {
      title: 'What is stored',
      text: 'Your answers and when you gave them, your language and, if you add them, your age band, country and e-mail address. They are kept on our server, on this phone and in its backups. There are no ads and no trackers.',
    },
    published: {
      title: 'What is public',
      text: 'Only a dilemma’s vote count and, for groups of 50 votes or more, percentages. Percentages update in batches, never after each vote, to keep your choice private.',
    },
    credits: {
      title: 'Credits',
      text: 'The starter catalog is model-written and its axis weights are model-labelled. Films and series belong to their makers, who have no part in this app.\n\nPosters are original illustrations; some use objects by the artists of game-icons.net (CC BY 3.0). Typefaces: Literata and Onest (SIL Open Font License 1.1). Icons: Material Design Icons (Apache 2.0). Country names: Unicode CLDR.',
    },
  },
} as const;
