// schema.org data for search engines. It has no street or coordinates, which are private, and no
// aggregateRating, which Google ignores for reviews that a business controls.
import { DEFAULT_COUNTRY } from '../../domain/phones.js';

const DEFAULT_BUSINESS_TYPE = 'LocalBusiness';

const omitEmptyValues = object =>
  Object.fromEntries(
    Object.entries(object).filter(([, value]) => value && value.length !== 0),
  );

const getBusinessType = trades => {
  const types = [...new Set(trades.map(({ schemaType }) => schemaType))];
  return types.length > 1 ? types : (types[0] ?? DEFAULT_BUSINESS_TYPE);
};

export const buildBusinessData = business =>
  omitEmptyValues({
    '@type': getBusinessType(business.trades),
    '@id': `${business.url}#business`,
    name: business.name,
    description: business.description,
    url: business.url,
    telephone: business.phone?.number,
    logo: business.logo?.url,
    image: (business.cover ?? business.logo)?.url,
    address: omitEmptyValues({
      '@type': 'PostalAddress',
      addressLocality: business.town,
      addressRegion: business.region,
      addressCountry: DEFAULT_COUNTRY,
    }),
    areaServed: [...new Set([business.town, ...business.serviceTowns])].filter(
      Boolean,
    ),
    openingHoursSpecification: business.hours
      .filter(({ isOpen }) => isOpen)
      .map(({ days, opens, closes }) => ({
        '@type': 'OpeningHoursSpecification',
        dayOfWeek: days,
        opens,
        closes,
      })),
  });

/** `breadcrumbs` is a list of `{name, url}` that ends with the current page. */
export const buildBreadcrumbData = breadcrumbs => ({
  '@type': 'BreadcrumbList',
  itemListElement: breadcrumbs.map(({ name, url }, index) => ({
    '@type': 'ListItem',
    position: index + 1,
    name,
    item: url,
  })),
});
