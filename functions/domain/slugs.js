export const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 60;

/** First path segments that the site uses or may need. Shorter ones fail `MIN_SLUG_LENGTH`. */
const RESERVED_SLUGS = new Set([
  'about',
  'admin',
  'api',
  'app',
  'assets',
  'curbcard',
  'health',
  'help',
  'login',
  'media',
  'privacy',
  'sitemap',
  'sitemaps',
  'support',
  'terms',
  'webhooks',
  'www',
]);

export const isAllowedSlug = slug =>
  slug.length >= MIN_SLUG_LENGTH &&
  slug.length <= MAX_SLUG_LENGTH &&
  /^[a-z0-9]+(-[a-z0-9]+)*$/.test(slug) &&
  !RESERVED_SLUGS.has(slug);
