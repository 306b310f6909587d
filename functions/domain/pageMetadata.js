// The text that search engines show for a business page. The app previews it.
import { collapseWhitespace, joinParts, truncateText } from './text.js';
import { listTrades } from './trades.js';

export const MAX_DESCRIPTION_LENGTH = 160;
const MAX_HEADLINE_TRADE_COUNT = 2;

/** Returns "Golden, CO", or '' with no base town. */
export const formatBaseTown = ({ town, region }) =>
  town.trim() ? joinParts([town, region].map(collapseWhitespace), ', ') : '';

/** Returns the distinct towns of the service area. */
export const listServiceTowns = ({ serviceArea }) => [
  ...new Set(
    serviceArea
      .split(/[,;\n]/)
      .map(collapseWhitespace)
      .filter(Boolean),
  ),
];

/** Returns "Plumber in Golden, CO", "Plumber" with no base town, or '' with no trade. */
export const buildHeadline = page => {
  const trades = listTrades(page.trades)
    .slice(0, MAX_HEADLINE_TRADE_COUNT)
    .map(({ title }) => title)
    .join(' and ');
  const baseTown = formatBaseTown(page);
  return trades && baseTown ? `${trades} in ${baseTown}` : trades;
};

export const buildPageTitle = (account, page) =>
  [account.businessName, buildHeadline(page) || formatBaseTown(page)]
    .map(collapseWhitespace)
    .filter(Boolean)
    .join(' | ');

export const buildPageDescription = (account, page) => {
  const subject = buildHeadline(page) || formatBaseTown(page);
  const introduction = subject
    ? `${account.businessName}: ${subject}`
    : account.businessName;
  const details =
    page.about.trim() || 'Tell us what you need and request a quote online.';
  return truncateText(
    `${introduction.replace(/\.$/, '')}. ${details}`,
    MAX_DESCRIPTION_LENGTH,
  );
};
