export const deviceAlerts = {
  channel: 'News and reminders',
  titleWithUnread: '({{count}}) Estate',
  allow: 'Allow alerts',
  openSettings: 'Open settings',
  unavailable: 'This browser shows alerts only while you are looking at the app. News waits under the bell.',
  phone: {
    askable: 'Get reminders of your parking on this phone, and news now and then while the app is closed.',
    granted:
      'This phone reminds you of your parking, even with no signal. A closed app checks for news only when the phone lets it, which can take hours.',
    blocked: 'Alerts are switched off in this phone’s settings, so they appear only inside the app.',
  },
  browser: {
    askable: 'Get an alert for mentions, messages and parking news while this app is open in the background.',
    granted:
      'Alerts come while this app is open, also in the background until the device puts it to sleep. A closed app shows none.',
    blocked:
      'This browser blocks alerts from the app, so they appear only while you are looking at it. You can allow them in its settings for this site.',
  },
} as const;

export const install = {
  offer: 'Keep Estate on your home screen',
  action: 'Install',
  title: 'Install the app',
  hint: 'It opens from its own icon, even with no signal',
  share: 'Tap Share in the browser. It may be in the ··· menu.',
  add: 'Choose Add to Home Screen, and then Add.',
  open: 'Open Estate from your home screen, and sign in once more.',
  newVersion: 'A new version is ready',
  reload: 'Reload',
  reloadFirst: 'Reload the app to use this. Your drafts are kept.',
} as const;
