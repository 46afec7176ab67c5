import type { KeyValueStorage } from '@/services/storage';

/**
 * The order in which pending writes run. A profile is written before the app state lists it and is
 * removed after the app state has dropped it, so the app can stop between any two writes.
 */
const PHASES = ['profile', 'appState', 'removal'] as const;

export type Write =
  { phase: 'profile' | 'appState'; key: string; text: string } | { phase: 'removal'; key: string };

interface WriteQueue {
  /** Starts writing at once. A newer write replaces a pending one with the same key. */
  enqueue: (writes: readonly Write[]) => void;
  /** Runs what is pending, a failed write included. Resolves false if a write is still failing. */
  flush: () => Promise<boolean>;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  onSettled: (isSaved: boolean) => void,
): WriteQueue {
  let pendingWrites: Write[] = [];
  let lastRun = Promise.resolve(true);

  async function runPendingWrites(): Promise<boolean> {
    try {
      for (let write = pendingWrites[0]; write; write = pendingWrites[0]) {
        await (write.phase === 'removal'
          ? storage.removeItem(write.key)
          : storage.setItem(write.key, write.text));
        pendingWrites = pendingWrites.filter((pending) => pending !== write);
      }
    } catch {
      // The failed write stays first in the queue and holds back those that depend on it.
    }
    const isSaved = pendingWrites.length === 0;
    onSettled(isSaved);
    return isSaved;
  }

  function flush(): Promise<boolean> {
    lastRun = lastRun.then(runPendingWrites);
    return lastRun;
  }

  function enqueue(writes: readonly Write[]): void {
    const keptWrites = pendingWrites.filter(
      ({ key }) => !writes.some((write) => write.key === key),
    );
    pendingWrites = [...keptWrites, ...writes].sort(
      (left, right) => PHASES.indexOf(left.phase) - PHASES.indexOf(right.phase),
    );
    void flush();
  }

  return { enqueue, flush };
}
