import { Router } from 'express';
import { EMPTY_FORM, parseFormBody } from '../forms.js';
import { renderMessagePage } from '../render.js';
import { renderPublicPage } from '../renderPublicPage.js';
import { submitVisitorForm } from '../visitorForm.js';

const REQUEST_PATH = '/request';
const SOURCE_PATH_PATTERN =
  /^\/(book|reviews|projects|(projects|services)\/[a-z0-9-]{1,100})?$/;

/** Returns the path, below the business page, from which the visitor came to the form. */
const parseSourcePath = value =>
  SOURCE_PATH_PATTERN.test(value) ? value : REQUEST_PATH;

const renderRequestPage = (response, form, sourcePath) => {
  const { name, baseTown } = response.locals.business;
  const subject = baseTown ? `${name} in ${baseTown}` : name;
  renderPublicPage(response, 'request', {
    status: form.failure?.status,
    path: REQUEST_PATH,
    name: 'Request a quote',
    description: `Request a quote from ${subject}. Say what you need and how to reach you.`,
    styles: ['form'],
    form,
    sourcePath,
  });
};

export const createRequestRouter = context => {
  const router = Router();

  router.get('/:slug/request', (request, response) => {
    renderRequestPage(
      response,
      EMPTY_FORM,
      parseSourcePath(request.query.from),
    );
  });

  router.post('/:slug/request', parseFormBody, async (request, response) => {
    const { account, business } = response.locals;
    const sourcePath = parseSourcePath(request.body.from);
    const form = await submitVisitorForm(context, request, {
      accountId: account.id,
      kind: 'request',
      pagePath: `/${business.slug}${sourcePath === '/' ? '' : sourcePath}`,
    });
    if (form.failure) {
      renderRequestPage(response, form, sourcePath);
    } else {
      response.redirect(303, `${business.url}/request/sent`);
    }
  });

  router.get('/:slug/request/sent', (request, response) => {
    const { name, url } = response.locals.business;
    renderMessagePage(response, {
      tone: 'success',
      title: 'Request sent',
      message: `Thank you. ${name} has your details and will get back to you.`,
      action: { label: 'Back to the home page', url },
    });
  });

  return router;
};
