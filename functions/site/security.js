import helmet from 'helmet';

const NONE = "'none'";
const SELF = "'self'";

const BASE_DIRECTIVES = {
  defaultSrc: [NONE],
  baseUri: [NONE],
  frameAncestors: [NONE],
};

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: BASE_DIRECTIVES },
  // With `no-referrer`, a form sends `Origin: null`.
  referrerPolicy: { policy: 'strict-origin' },
  xFrameOptions: { action: 'deny' },
});

/** Lets other origins, such as the app and link previews, load the response. */
export const allowCrossOriginLoading = helmet.crossOriginResourcePolicy({
  policy: 'cross-origin',
});

/** Widens the base policy to a page's inline stylesheet, images and forms. */
export const setPagePolicy = (response, { styleHash, formTargets }) => {
  const siteOrigin = new URL(response.locals.siteUrl).origin;
  const setPolicy = helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...BASE_DIRECTIVES,
      styleSrc: [`'sha256-${styleHash}'`],
      imgSrc: [siteOrigin, 'data:'],
      formAction: [SELF, siteOrigin, ...formTargets],
      // Audit tools fetch robots.txt from within the page.
      connectSrc: [SELF],
    },
  });
  setPolicy(response.req, response, error => {
    if (error) {
      throw error;
    }
  });
};

/** Keeps a response out of caches and search indexes. */
export const setPrivateHeaders = response =>
  response.set({
    'Cache-Control': 'private, no-store',
    'X-Robots-Tag': 'noindex',
  });
