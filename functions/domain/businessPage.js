import * as yup from 'yup';
import { businessNameField } from './accounts.js';
import { createTextField, phoneField } from './fields.js';
import { MAX_ITEMS, MAX_LENGTH } from './limits.js';

const GOOGLE_URL_PATTERN =
  /^https:\/\/([a-z0-9-]+\.)*(google\.com|g\.page|g\.co|goo\.gl|share\.google)\/\S+$/i;

const googleReviewUrlField = createTextField(MAX_LENGTH.url)
  .transform(url => url && `https://${url.replace(/^https?:\/\//i, '')}`)
  .matches(GOOGLE_URL_PATTERN, {
    message: 'Paste the link from Google, like https://g.page/r/…/review',
    excludeEmptyString: true,
  });

const mediaKeyField = yup.string().nullable().default(null);

/** Everything that the page editor changes. `businessName` is stored on the account. */
export const businessPageSchema = yup.object({
  businessName: businessNameField,
  phone: phoneField,
  town: createTextField(MAX_LENGTH.town),
  region: createTextField(MAX_LENGTH.town),
  trades: yup
    .array(yup.string())
    .default([])
    .max(MAX_ITEMS.trades, `Choose up to ${MAX_ITEMS.trades} trades`),
  serviceArea: createTextField(MAX_LENGTH.serviceArea),
  about: createTextField(MAX_LENGTH.description),
  logoKey: mediaKeyField,
  coverKey: mediaKeyField,
  googleReviewUrl: googleReviewUrlField,
});

/** A broadcast publishes such a page. It leaves alone one that the Pro has taken down. */
export const isNeverPublished = page =>
  !page.published && page.publishedAt === null;
