export const settings = {
  title: 'Settings',
  about: 'About',
  aboutBody: 'Recipe Library {{version}}. No account, no advertising and no analytics of ours.',
} as const;
