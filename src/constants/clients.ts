/** The most that the client form takes. `tags` is for each of the two kinds. */
export const CLIENT_LIMITS = { tags: 50, revisitDays: 365, noShows: 999 } as const;
