import { load } from 'cheerio';

/** Returns `{url, status, headers, body, $}` without following redirects. `$` queries the body. */
export const fetchPage = async (url, options = {}) => {
  const response = await fetch(url, { redirect: 'manual', ...options });
  const { status, headers } = response;
  const body = await response.text();
  const xml = /xml/.test(headers.get('Content-Type'));
  return { url, status, headers, body, $: load(body, { xml }) };
};

export const postForm = (url, fields, headers = {}) =>
  fetchPage(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    headers,
  });

export const listTexts = ({ $ }, selector) =>
  $(selector)
    .toArray()
    .map(element => $(element).text().replace(/\s+/g, ' ').trim());

export const listAttributes = ({ $ }, selector, name) =>
  $(selector)
    .toArray()
    .map(element => $(element).attr(name));

export const listStructuredData = page =>
  listTexts(page, 'script[type="application/ld+json"]').map(json =>
    JSON.parse(json),
  );

/** Returns the sitemap files of the business with `slug`, found through the index. */
export const fetchSitemaps = async (siteUrl, slug) => {
  const index = await fetchPage(`${siteUrl}/sitemap.xml`);
  return Promise.all(
    listTexts(index, 'sitemap > loc')
      .filter(url => url.includes(`.${slug}.`))
      .map(url => fetchPage(url)),
  );
};

export const fetchSitemapUrls = async (siteUrl, slug) =>
  (await fetchSitemaps(siteUrl, slug)).flatMap(sitemap =>
    listTexts(sitemap, 'url > loc'),
  );

/** Returns every page of the list at `url`, following its "Older" links. */
export const fetchListPages = async url => {
  const page = await fetchPage(url);
  const nextUrl = page.$('a[rel=next]').attr('href');
  return [page, ...(nextUrl ? await fetchListPages(nextUrl) : [])];
};
