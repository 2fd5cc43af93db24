import type { Client } from '@/types/client';
import { foldText } from '@/utils/foldText';

import { nationalDigitsOf } from '../phone';

/** In shared name words: a shared phone outranks a shared family and middle name. */
const SAME_PHONE_SCORE = 3;

const getNameWords = ({ name }: Client) => foldText(name).split(' ');

/** Returns `clients` without `target`, likely duplicates of it first and otherwise in order. */
export function rankMergeCandidates(clients: readonly Client[], target: Client): Client[] {
  const targetWords = getNameWords(target);
  const targetDigits = target.phone && nationalDigitsOf(target.phone);

  function getScore(client: Client) {
    const hasSamePhone = client.phone && nationalDigitsOf(client.phone) === targetDigits;
    const words = getNameWords(client);
    // Korean and Japanese names are written with or without a space.
    const hasSameName = words.join('') === targetWords.join('');
    const sharedWords = targetWords.filter((word) => hasSameName || words.includes(word));
    return sharedWords.length + (hasSamePhone ? SAME_PHONE_SCORE : 0);
  }

  return clients
    .filter(({ id }) => id !== target.id)
    .map((client, index) => ({ client, index, score: getScore(client) }))
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .map(({ client }) => client);
}
