import { useDevState } from '../devState';

const isLocked = async (entry: FileSystemDirectoryHandle | FileSystemFileHandle): Promise<boolean> => {
  if (entry.kind === 'file') {
    return entry.createWritable().then(
      (stream) => stream.abort().then(() => false),
      (error: Error) => error.name === 'NoModificationAllowedError',
    );
  }
  for await (const child of entry.values()) if (await isLocked(child as typeof entry)) return true;
  return false;
};

/** Only one tab can have the database's files open, so each tab holds a lock until it closes. */
export const waitForOtherTabs = async (): Promise<void> => {
  const slow = setTimeout(() => useDevState.setState({ waitingForTab: true }), 1000);
  await new Promise((granted) => navigator.locks.request('backtime-database', () => new Promise(granted)));
  clearTimeout(slow);
  useDevState.setState({ waitingForTab: false });

  // A closed tab's worker lets go of the files a moment after the tab lets go of the lock.
  const files = await navigator.storage.getDirectory();
  while (await isLocked(files)) await new Promise((resume) => setTimeout(resume, 50));
};
