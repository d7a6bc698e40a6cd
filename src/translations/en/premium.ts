export const premium = {
  title: 'Premium',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  noEnd: 'No end date',
  trial: 'Free trial',
  subscribed: 'Subscribed',
  free: 'Free plan',
  endsOn: {
    trial: 'It ends on {{date}}, with no automatic charge.',
    subscription: 'Premium is active until {{date}}.',
  },
  endedOn: { trial: 'Your trial ended on {{date}}.', subscription: 'Your subscription ended on {{date}}.' },
  usage: '{{used}} of {{limit}} free recipes',
  lockedCount_one: '{{count}} recipe is locked',
  lockedCount_other: '{{count}} recipes are locked',
  overLimit: '{{count}} locked',
  lockedDetail: 'Kept exactly as saved',
  lockedTitle: '“{{title}}” is locked',
  lockedBody:
    'Without Premium, your {{limit}} most recently updated recipes open. This one is stored exactly as you saved it, and Premium opens it at once.',
  deleteRecipe: 'Delete recipe',
  clockAheadTitle: 'Check this device’s date',
  clockAheadBody:
    'It is ahead of the real date, and your days are counted by it. Put it right and they come back.',

  benefitsTitle: 'What you get',
  benefits: {
    recipes: { title: 'Unlimited recipes', detail: 'Open, edit, share and export every one.' },
    multiplier: { title: 'Ingredient multiplier', detail: 'Scale any recipe from a quarter to ten times.' },
    timers: { title: 'Cooking timers', detail: 'Start them from a step, several at a time.' },
  },
  rulesTitle: 'On the free plan',
  rulesBody:
    'Your {{limit}} most recently updated recipes stay open, with unlimited tags. Older ones lock, and nothing is ever erased. Deleting an open recipe frees the next.',

  subscribe: 'Subscribe',
  restore: 'Restore',
  noCharge: 'No money is taken.',
  terms: 'No money is taken. A subscription lasts {{days}} days, and does not renew.',
  working: 'Please wait',
  bought: 'Thank you. All of Premium is yours.',
  restored: 'Your subscription is restored.',
  nothingToRestoreTitle: 'Nothing to restore',
  nothingToRestoreBody: 'No running subscription was found for this device or library.',
  failure: {
    cancelled: { title: 'Cancelled', body: 'Your plan has not changed.' },
    offline: { title: 'Needs a connection', body: 'Your plan stays as it was last checked.' },
    refused: { title: 'The store refused', body: 'Your plan has not changed. Try again later.' },
  },
  notCompleted: 'That did not go through',

  endingTitle_one: 'Premium ends within a day',
  endingTitle_other: 'Premium ends in {{count}} days',
  endingBody_one: '{{count}} recipe will lock, and cannot be opened or exported then. Nothing is erased.',
  endingBody_other: '{{count}} recipes will lock, and cannot be opened or exported then. Nothing is erased.',
  seeWhich: 'See which',
  exportEverything: 'Export everything',
  aboutPremium: 'View Premium',
  willLockTitle_one: '{{count}} recipe will lock',
  willLockTitle_other: '{{count}} recipes will lock',
  willLockBody: 'That happens when Premium ends. Nothing is erased, and until then you can export them all.',
  willLockHint:
    'Your {{limit}} most recently updated stay open. Edit or rate a recipe to make it one of them.',
  showMore: 'Show more',

  endedTitle: { trial: 'Your free trial has ended', subscription: 'Your subscription has ended' },
  endedBody_zero:
    'You have {{used}} of {{limit}} free recipes, and they all still open. The multiplier and timers need Premium.',
  endedBody_one:
    '{{count}} recipe is locked, and nothing is erased. Your {{limit}} most recently updated still open.',
  endedBody_other:
    '{{count}} recipes are locked, and nothing is erased. Your {{limit}} most recently updated still open.',

  justLocked_one: '“{{title}}” is now locked: the free plan opens your {{limit}} most recent recipes.',
  justLocked_other:
    '{{count}} recipes are now locked, among them “{{title}}”: the free plan opens your {{limit}} most recent.',
  savingLocksOne: 'Saving will lock “{{title}}”',
  savingLocksBody: 'The free plan opens your {{limit}} most recently updated recipes. Nothing is erased.',
  savingLocksOwn: 'That includes {{count}} of the new ones.',
} as const;
