/** The address's query as it was at launch; the router rewrites it from then on. */
export const launchOptions = new URLSearchParams(location.search);
