export const reports = {
  title: 'Report for your doctor',
  intro: {
    title: 'Bring your results to the visit',
    message: 'Your doctor opens one page in a browser, and can print it. No app is needed.',
  },
  contents: {
    latest: 'Latest values and their sources',
    averages: 'Blood pressure averages',
    trends: 'Trends over the period',
  },
  period: 'Period for a new link',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  lastMonths_one: 'Last {{count}} month',
  lastMonths_other: 'Last {{count}} months',
  privacy:
    'For 7 days, anyone with the link can see your sex, age, height and results, including new ones. You can turn it off at any time.',
  noResults: {
    title: 'No results yet',
    message: 'The report stays empty until you measure at a station or enter a result.',
  },
  create: 'Create link',
  offline: 'Offline. You can still show a link you made earlier.',
  limit: 'You have too many active links. Turn one off, then try again.',
  activeLinks: 'Active links',
  expiresAt: 'Works until {{time}}',
  link: {
    instruction: 'Ask your doctor to scan this with a phone camera.',
    qrLabel: 'QR code of your report link',
    offline: 'Offline. Your doctor can still scan this code.',
    share: 'Share link',
    shareMessage: 'My health report from Jaeda. The link works until {{date}}.\n{{url}}',
    open: 'View the report',
    copy: 'Copy link',
  },
  expired: {
    title: 'This link has expired',
    message: 'No one can open it any more.',
    action: 'Create a new link',
  },
  revoke: {
    action: 'Turn off link',
    title: 'Turn off this link?',
    message:
      'It stops working at once for everyone who has it. Copies that were printed or saved stay with them.',
    confirm: 'Turn off',
    done: 'Link turned off',
  },
  export: {
    title: 'Export my data',
    message: 'The file downloads in your browser. It holds your health data, so keep it safe.',
    csv: { title: 'For Excel (CSV)', subtitle: 'Results, daily activity and points in a zip file' },
    fhir: { title: 'For medical systems (FHIR)', subtitle: 'Results as an HL7 FHIR R4 file' },
    preparing: 'Preparing the download',
    opened: 'Download opened in your browser',
  },
};
