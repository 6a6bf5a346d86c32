export const SIGN_IN_WORDING = {
  tagline: 'Every doll you love, on display wherever you are.',
  buttonLabel: 'Continue with Google',
  syncNote: 'Your free account keeps your collection in sync on every device and on the web.',
  failureMessage: 'Sign-in failed, try again.',
};

export const ACCOUNT_DELETION_WORDING = {
  title: 'Delete your account?',
  message:
    'This deletes your collection, wishlist, personal details, your own photos and your packs, ' +
    'on every device. Dolls and corrections you gave the shared catalog stay, with no link to ' +
    "you. This can't be undone.",
  confirmLabel: 'Delete my account',
};
