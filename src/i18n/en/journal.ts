export const journal = {
  title: 'Journal',
  subtitle: 'Everywhere you’ve been',
  share: 'Share your totals',
  tabWithReviews_one: 'Journal, {{count}} review due',
  tabWithReviews_other: 'Journal, {{count}} reviews due',
  totals: {
    countries_one: 'Country',
    countries_other: 'Countries',
    cities_one: 'City',
    cities_other: 'Cities',
    visited: 'Visited',
    wishlist: 'Wishlist',
  },
  bucketList: {
    title: 'Bucket list',
    progress: '{{visitedCount}} of {{totalCount}} ticked off',
    empty: 'Star the places you must see',
  },
  review: { action: 'Review', yesterday: 'Your date yesterday', earlier: 'Your date on {{date}}' },
  empty: {
    title: 'Your story starts with a visit',
    message: 'Log a visit to any place and it appears here, month by month.',
    action: 'Find a place',
  },
  visit: {
    openPlace: 'Open place',
    edit: 'Edit visit',
    delete: 'Delete visit',
    deleted: 'Visit deleted',
  },
} as const;
