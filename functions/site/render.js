// A page is templates/<name>.eta, which holds the content of <main>. It is wrapped in
// templates/layout.eta and styled by base.css, layout.css and the files named in `styles`.
// The content security policy allows no script and no `style` attribute.
// `<%= %>` escapes; `<%~ %>` is only for `include` and `it.renderIcon`.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { renderIcon } from './icons.js';
import { setPagePolicy } from './security.js';

export const resolveSitePath = path =>
  fileURLToPath(new URL(path, import.meta.url));

const eta = new Eta({
  views: resolveSitePath('templates'),
  cache: true,
  rmWhitespace: true,
});

const stylesheetCache = new Map();

const getStylesheet = names => {
  const cacheKey = names.join();
  if (!stylesheetCache.has(cacheKey)) {
    const css = names
      .map(name => readFileSync(resolveSitePath(`styles/${name}.css`), 'utf8'))
      .join('')
      .replace(/\s*\n\s*/g, ' ');
    const hash = createHash('sha256').update(css).digest('base64');
    stylesheetCache.set(cacheKey, { css, hash });
  }
  return stylesheetCache.get(cacheKey);
};

/**
 * Sends a page. The template's `it` is `response.locals` and `data`, of which the layout reads:
 *
 * - `title`
 * - `seo`: `{url, description, imageUrl, structuredData}`. A page without it is `noindex`.
 * - `isFullWidth`: drops the narrow column that suits forms and documents.
 * - `hasActionBar`: shows the Call, Request and Book bar.
 *
 * `formTargets` lists the CSP sources, besides the site, to which a form may redirect.
 */
export const renderPage = (
  response,
  template,
  { status = 200, styles = [], formTargets = [], ...data },
) => {
  const { css, hash } = getStylesheet(['base', 'layout', ...styles]);
  const view = { ...response.locals, ...data, renderIcon };
  const html = eta.render('layout', {
    ...view,
    css,
    body: eta.render(template, view),
  });
  setPagePolicy(response, { styleHash: hash, formTargets });
  if (!response.get('Cache-Control')) {
    response.set('Cache-Control', 'no-cache');
  }
  response.status(status).type('html').send(html);
};

/** Sends a page with one message. `tone` is info or success; `action` is `{label, url}`. */
export const renderMessagePage = (
  response,
  { status, title, message, tone = 'info', action = null },
) => renderPage(response, 'message', { status, title, message, tone, action });
