import {
  buildHeadline,
  buildPageDescription,
  buildPageTitle,
  formatBaseTown,
  listServiceTowns,
} from '../../domain/pageMetadata.js';
import { formatPhone, getDialableNumber } from '../../domain/phones.js';
import { listTrades } from '../../domain/trades.js';
import { buildHoursView } from './hoursView.js';
import { buildImageView } from './imageView.js';

const MAX_INITIAL_COUNT = 2;

const getInitials = name =>
  name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, MAX_INITIAL_COUNT)
    .join('')
    .toUpperCase();

const buildPhoneView = phone => {
  const number = getDialableNumber(phone);
  return number ? { number, text: formatPhone(phone) } : null;
};

const parseHttpsUrl = text => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' ? url.href : '';
};

/** The allow-list of what a visitor may learn about a business. */
export const buildBusinessView = (siteUrl, { account, page, availability }) => {
  const isPublic = page.published && account.status === 'active';
  const hours = buildHoursView(availability);
  return {
    isPublic,
    slug: page.slug,
    url: `${siteUrl}/${page.slug}`,
    name: account.businessName,
    initials: getInitials(account.businessName) || getInitials(page.slug),
    title: buildPageTitle(account, page),
    description: buildPageDescription(account, page),
    headline: buildHeadline(page),
    phone: buildPhoneView(page.phone),
    town: page.town.trim(),
    region: page.region.trim(),
    baseTown: formatBaseTown(page),
    serviceTowns: listServiceTowns(page),
    trades: listTrades(page.trades),
    about: page.about.trim(),
    googleReviewUrl: parseHttpsUrl(page.googleReviewUrl),
    // /media serves these only while the page is public.
    logo: isPublic ? buildImageView(siteUrl, page.logoKey) : null,
    cover: isPublic ? buildImageView(siteUrl, page.coverKey) : null,
    hours,
    isBookable: hours.length > 0,
  };
};
