import type { QueryClient } from '@tanstack/react-query';
import { refetch } from '../order-cache';

const PAUSE = 250;

/**
 * Returns a function that refetches the reads under a key. The first call acts at once, and a burst
 * of further calls becomes one more refetch, so that a busy yard cannot keep a list from loading.
 */
export function refresher(queryClient: QueryClient, queryKey: string[]): () => void {
  let running = false;
  let outdated = false;

  async function run(): Promise<void> {
    running = true;
    while (outdated) {
      outdated = false;
      await refetch(queryClient, queryKey);
      if (outdated) await new Promise((resolve) => setTimeout(resolve, PAUSE));
    }
    running = false;
  }

  return () => {
    outdated = true;
    if (!running) void run();
  };
}
