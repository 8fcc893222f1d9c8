export const settings = {
  name: 'Name',
  tags: {
    addTitle: 'New tag',
    editTitle: 'Edit tag',
    placeholder: 'A client or a kind of work',
    duplicate: 'You already have a tag with this name.',
  },
};
