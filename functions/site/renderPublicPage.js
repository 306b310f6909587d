import { MAX_DESCRIPTION_LENGTH } from '../domain/pageMetadata.js';
import { truncateText } from '../domain/text.js';
import { renderPage } from './render.js';
import {
  buildBreadcrumbData,
  buildBusinessData,
} from './views/structuredData.js';

export const DEFAULT_SHARE_IMAGE_PATH = '/assets/share.png';

/**
 * Sends an indexable page of `response.locals.business`. Besides the options of `renderPage`:
 *
 * - `path`: the page's canonical path below the business page, such as `/reviews`.
 * - `name`: its breadcrumb, and the start of its title. The business page has neither.
 * - `description`
 * - `parent`: the `{name, path}` of a breadcrumb between the business page and this one.
 * - `image`: the image view for link previews, by default the cover.
 */
export const renderPublicPage = (
  response,
  template,
  { path = '', name, description, parent, image, ...data },
) => {
  const { business, siteUrl } = response.locals;
  const breadcrumbs = [
    { name: business.name, path: '' },
    parent,
    { name, path },
  ]
    .filter(breadcrumb => breadcrumb?.name)
    .map(breadcrumb => ({
      name: breadcrumb.name,
      url: `${business.url}${breadcrumb.path}`,
    }));
  const sourcePath = path.split('?')[0] || '/';

  renderPage(response, template, {
    title: name ? `${name} | ${business.name}` : business.title,
    breadcrumbs,
    requestUrl: `${business.url}/request?from=${sourcePath}`,
    seo: {
      url: `${business.url}${path}`,
      description: truncateText(description, MAX_DESCRIPTION_LENGTH),
      imageUrl:
        (image ?? business.cover ?? business.logo)?.url ??
        `${siteUrl}${DEFAULT_SHARE_IMAGE_PATH}`,
      structuredData: [
        buildBusinessData(business),
        ...(name ? [buildBreadcrumbData(breadcrumbs)] : []),
      ],
    },
    ...data,
  });
};
