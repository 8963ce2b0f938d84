export const axis = {
  title: '{{negative}} – {{positive}}',
  neutrality: 'Neither end is the good one.',
  poles: {
    pragmatism: 'You judge a choice by its results, and accept a compromise to get them.',
    idealism: 'You keep the principle, whatever it costs.',
    individual: 'One person’s life, freedom or bond comes first, whether yours or someone else’s.',
    collective: 'The group, or the many, come first.',
    truth: 'The facts come out, and people answer for them.',
    mercy: 'You spare, forgive or shield someone.',
  },
  firstAnswer: 'A single answer counts as one of two, so it can only take you halfway.',
  calculation:
    'Each answer pulls up to 2 points either way. Yours add up to {{netWeight}} out of a possible {{maxWeight}}, which is {{score}} on a scale to 100.',
  noAnswers: 'None of your answers has pulled this way yet.',
  poleLabel: 'Answers that pulled hardest',
} as const;
