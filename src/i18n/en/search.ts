export const search = {
  clear: 'Clear search',
  suggestions: 'Suggestions',
  sections: { own: 'Your places', partner: 'Your partner’s places', world: 'Around the world' },
  town: 'Town',
  searching: 'Searching the world…',
  noMatches: 'No matches. Check the spelling, or try the name of a town.',
  unavailable: {
    title: 'Online results unavailable',
    offline: 'You’re offline. Your places and towns still show.',
    signedOut: 'Venue search needs an account.',
    failed: 'The server didn’t answer. Try again in a moment.',
  },
  signIn: 'Sign in',
  sampleData: 'Sample data',
  credit: 'Venues: {{source}}',
} as const;
