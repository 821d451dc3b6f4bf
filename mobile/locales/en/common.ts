export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  retry: 'Try again',
  save: 'Save',
  you: 'You',
  error: { title: 'That didn’t work', message: 'Something went wrong on our side. Try again in a moment.' },
  offline: { title: 'No connection', message: 'Move to where you have signal, then try again.' },
};
