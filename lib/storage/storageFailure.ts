export const STORAGE_FAILURE_MESSAGES = {
  'read-failed':
    "Couldn't load some saved data. Changes to it won't be saved until you restart the app.",
  'newer-version':
    "Some saved data is from a newer version of the app. Changes to it won't be saved until you update.",
  'corrupt-data': 'Some saved data was damaged and has been reset.',
  'write-failed': "Couldn't save your changes. Check that your device has free space.",
};

export type StorageFailure = keyof typeof STORAGE_FAILURE_MESSAGES;
