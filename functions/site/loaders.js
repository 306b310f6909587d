// Middleware that resolves a URL to an account. Both loaders set these `response.locals`:
// `reader` (an AccountReader), `account` (its record), `availability`, `today` and
// `business` (see views/businessView.js), from which the layout takes its branding.
import pTimeout from 'p-timeout';
import { AccountReader } from '../db/AccountReader.js';
import { getLocalDate } from '../domain/dates.js';
import { isAllowedSlug } from '../domain/slugs.js';
import { findLink } from '../features/links/links.js';
import { getMediaId } from '../gateways/mediaBytes.js';
import { PageError } from './errors.js';
import { setPrivateHeaders } from './security.js';
import { buildBusinessView } from './views/businessView.js';

// The Firestore client retries an unreachable server for as long as the function may run.
export const LOAD_TIMEOUT_MS = 20000;

/** The page can name an image that the phone has not uploaded yet; its key is returned as null. */
const readBusinessPage = async reader => {
  const page = await reader.getRecord('businessPages', reader.accountId);
  const [logoKey, coverKey] = await Promise.all(
    [page.logoKey, page.coverKey].map(async key =>
      key && (await reader.findRecord('media', getMediaId(key))) ? key : null,
    ),
  );
  return { ...page, logoKey, coverKey };
};

const readAccountLocals = async (context, accountId) => {
  const reader = new AccountReader(context.firestore, accountId);
  const [account, page, availability] = await Promise.all([
    reader.getRecord('accounts', accountId),
    readBusinessPage(reader),
    reader.queryRecords('availability'),
  ]);
  const business = buildBusinessView(context.settings.siteUrl, {
    account,
    page,
    availability,
  });
  const today = getLocalDate(context.getNow(), account.timezone);
  return { reader, account, availability, business, today };
};

/**
 * For routes with a `:token`. Also sets `response.locals.link`, which is active or replaced.
 * An unknown or void link is 404, and so is an inactive account's unless `allowInactive` is set.
 */
export const loadLink =
  (context, kind, { allowInactive = false } = {}) =>
  async (request, response, next) => {
    setPrivateHeaders(response);
    const link = await pTimeout(findLink(context, kind, request.params.token), {
      milliseconds: LOAD_TIMEOUT_MS,
    });
    const locals =
      link &&
      link.status !== 'void' &&
      (await readAccountLocals(context, link.accountId));
    if (!locals || (locals.account.status !== 'active' && !allowInactive)) {
      throw new PageError(404, {
        title: 'This link no longer works',
        message: 'Ask the business that sent it for a new one.',
      });
    }
    Object.assign(response.locals, locals, { link });
    next();
  };

/** Returns the locals of the business that has or once had `slug`. Throws 404 unless it is public. */
export const readPublicBusiness = async (context, slug) => {
  const accountId =
    isAllowedSlug(slug) &&
    (await context.firestore.collection('slugs').doc(slug).get()).get(
      'accountId',
    );
  const locals = accountId && (await readAccountLocals(context, accountId));
  if (!locals || !locals.business.isPublic) {
    throw new PageError(404);
  }
  return locals;
};

/**
 * Mounted once on `/:slug`, before every public page.
 * An old or capitalized slug is redirected; an unpublished or inactive business is 404.
 */
export const loadBusiness = context => async (request, response, next) => {
  const locals = await pTimeout(
    readPublicBusiness(context, request.params.slug.toLowerCase()),
    { milliseconds: LOAD_TIMEOUT_MS },
  );
  if (request.params.slug !== locals.business.slug) {
    const childUrl = request.originalUrl.slice(request.baseUrl.length);
    // 308 keeps the body of a form that was opened before the slug changed. The redirect
    // is not cached, because a business that takes its old slug back would cause a loop.
    response
      .set('Cache-Control', 'no-cache')
      .redirect(
        request.method === 'POST' ? 308 : 301,
        `${locals.business.url}${childUrl}`,
      );
    return;
  }
  Object.assign(response.locals, locals);
  next();
};
