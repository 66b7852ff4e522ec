export const onboarding = {
  slides: {
    save: {
      title: 'Every place, one atlas',
      message:
        'Press and hold the map, or share a link from Google or Apple Maps. It works offline, with no account.',
    },
    rank: {
      title: 'Which was better?',
      message:
        'No stars to give. Pick the better of two places after a visit, and your favourites put themselves in order.',
    },
    plan: {
      title: 'Then go somewhere',
      message:
        'Turn your atlas into date ideas and road trips, alone or with a partner. No ads, no tracking.',
    },
  },
  or: 'or',
  progress: 'Step {{number}} of {{total}}',
  skip: 'Skip',
  next: 'Next',
  start: 'Start exploring',
  import: 'Import my saved places',
} as const;
