export const shareImage = {
  save: 'Save image',
  saved: 'Saved to your photos',
  failed: 'Couldn’t create the image. Try again.',
  denied: 'No access to your photos. Allow it in the phone’s settings, or share the image instead.',
  shareInstead: 'Share instead',
} as const;
