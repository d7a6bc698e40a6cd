export const sync = {
  keptCopies_one: '“{{title}}” was changed on two devices. This device’s version is under “To review”.',
  keptCopies_other:
    '{{count}} recipes were changed on two devices. This device’s versions are under “To review”.',
} as const;
