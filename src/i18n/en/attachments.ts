export const attachments = {
  title: 'Attachments',
  emptyHint: 'Keep contracts, drafts and settlement records with this job.',
  kinds: { photo: 'Photo', file: 'File', link: 'Link' },
  add: { photo: 'Add photo', file: 'Add file', link: 'Add link' },
  adding: 'Attaching…',
  open: 'Open {{name}}',
  remove: 'Remove {{name}}',
  unavailable: 'file unavailable',
  linkField: 'Link address',
  viewer: {
    position: '{{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    share: 'Share photo',
  },
  errors: {
    invalidLink: 'Enter a web address that starts with http:// or https://.',
    tooLarge_one: '{{name}} is larger than {{limit}}, so it wasn’t attached.',
    tooLarge_other: '{{count}} files are larger than {{limit}}, so they weren’t attached.',
    attachFailed: 'Couldn’t attach that. Check your free storage and try again.',
    openFailed: 'Couldn’t open this attachment.',
  },
};
