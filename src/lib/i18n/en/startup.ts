export const startup = {
  headline: 'See planned turbines from where you stand',
  accept: 'I understand',
  failures: {
    database: {
      title: 'Could not open your projects',
      body: 'Nothing has been deleted. Check that the phone has free storage, then try again. Do not uninstall the app: that would erase your projects.',
    },
    newerDatabase: {
      title: 'Update Vindsikt',
      body: 'Your projects were saved by a newer version of the app. Nothing has been deleted. Install the latest version to open them.',
    },
    render: {
      title: 'Something went wrong',
      body: 'The screen could not be shown. Your projects are safe, and unsaved changes will be offered again.',
    },
    details: 'Details: {{message}}',
  },
} as const;
