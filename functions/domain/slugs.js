import * as yup from 'yup';

const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 60;

/** First path segments that the site uses or may need. Shorter ones fail `MIN_SLUG_LENGTH`. */
const RESERVED_SLUGS = [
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
];

export const SLUG_TAKEN_MESSAGE =
  'That web address is taken. Try adding your town.';

const normalizeSlug = value =>
  typeof value === 'string'
    ? value.trim().toLowerCase().replace(/\s+/g, '-')
    : value;

export const slugSchema = yup.object({
  slug: yup
    .string()
    .typeError('Enter text')
    .transform(normalizeSlug)
    .required('Add a web address')
    .min(MIN_SLUG_LENGTH, `Use ${MIN_SLUG_LENGTH} characters or more`)
    .max(MAX_SLUG_LENGTH, `Use ${MAX_SLUG_LENGTH} characters or fewer`)
    .matches(/^[a-z0-9]+(-[a-z0-9]+)*$/, {
      message: 'Use letters and numbers, with a dash between words',
      excludeEmptyString: true,
    })
    .notOneOf(RESERVED_SLUGS, SLUG_TAKEN_MESSAGE),
});

export const isAllowedSlug = slug =>
  slugSchema.isValidSync({ slug }, { strict: true });
