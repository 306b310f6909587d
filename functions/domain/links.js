const PATH_PREFIXES = { quote: 'q', invoice: 'i', review: 'r' };

/** Returns the absolute URL of a customer link. */
export const buildLinkUrl = (siteUrl, kind, token) =>
  `${siteUrl}/${PATH_PREFIXES[kind]}/${token}`;
