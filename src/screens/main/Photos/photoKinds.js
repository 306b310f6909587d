export const PHOTO_KINDS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];
