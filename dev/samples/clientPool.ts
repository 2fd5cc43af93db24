import type { Random } from './random';

interface ClientPoolOptions {
  /** How many clients exist once `visitCount` visits have been taken. */
  clientCount: number;
  visitCount: number;
  /** How many clients are regulars at any one time. */
  activeCount: number;
  createClient: () => string;
  random: Random;
}

const MAX_QUEUE_OFFSET = 8;

/**
 * Returns a function that gives the id of the next client to visit. Regulars rotate through a
 * queue, and each new client replaces one of them, who then never returns.
 */
export function createClientPool(options: ClientPoolOptions) {
  const { clientCount, visitCount, activeCount, createClient, random } = options;
  const queue: string[] = [];
  let createdCount = 0;
  let takenCount = 0;
  return function takeClientId(): string {
    takenCount += 1;
    const progress = Math.min(1, takenCount / visitCount);
    const targetCount = activeCount + Math.floor((clientCount - activeCount) * progress);
    const isQueueFull = queue.length >= activeCount;
    let [clientId] = isQueueFull ? queue.splice(random.nextInt(0, MAX_QUEUE_OFFSET), 1) : [];
    if (clientId === undefined || createdCount < targetCount) {
      clientId = createClient();
      createdCount += 1;
    }
    queue.push(clientId);
    return clientId;
  };
}
