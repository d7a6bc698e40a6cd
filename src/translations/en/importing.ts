export const importing = {
  ways: {
    Manual: { title: 'Manual', detail: 'Write a recipe down yourself' },
    WebImport: { title: 'Web link', detail: 'From any recipe page' },
    ImageImport: { title: 'Image', detail: 'Photos of a book or card, or screenshots' },
    TextImport: { title: 'Paste text', detail: 'A note, a message or a copied page' },
    BookmarksImport: { title: 'Bookmarks file', detail: 'Many links at once, from your browser' },
    FileImport: { title: 'Recipe file', detail: 'Shared with you, or your own export' },
  },
} as const;
