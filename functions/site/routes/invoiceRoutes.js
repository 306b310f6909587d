import { Router } from 'express';
import * as logger from 'firebase-functions/logger';
import { isOverdue, isUnpaid } from '../../domain/billing/invoices.js';
import { formatDate } from '../../domain/dates.js';
import { buildLinkUrl } from '../../domain/links.js';
import { computeBalance, formatMoney } from '../../domain/money.js';
import {
  canPayOnline,
  openCheckout,
} from '../../features/payments/openCheckout.js';
import { PaymentGatewayError } from '../../gateways/payments.js';
import { PageError } from '../errors.js';
import { loadLink } from '../loaders.js';
import { renderDocumentPage } from '../renderDocumentPage.js';

const SETTLED_NOTICES = {
  paid: { tone: 'success', text: 'Thank you. This invoice is paid in full.' },
  void: {
    tone: 'info',
    text: 'This invoice was voided. Nothing is owed on it.',
  },
};

const buildBalanceNotice = (invoice, today) => {
  const balance = formatMoney(computeBalance(invoice));
  const date = formatDate(invoice.dueDate);
  return isOverdue(invoice, today)
    ? { tone: 'warning', text: `The balance of ${balance} was due on ${date}.` }
    : { tone: 'info', text: `The balance of ${balance} is due by ${date}.` };
};

const buildSuccessUrl = ({ pageUrl, invoice }) =>
  `${pageUrl}?checkout=${computeBalance(invoice)}`;

const loadInvoice = async (request, response, next) => {
  const { link, reader, siteUrl } = response.locals;
  response.locals.invoice = await reader.getRecord('invoices', link.recordId);
  response.locals.pageUrl = buildLinkUrl(siteUrl, 'invoice', link.id);
  next();
};

export const createInvoiceRouter = context => {
  const showInvoice = async (request, response) => {
    const { account, invoice, today } = response.locals;
    const balanceCents = computeBalance(invoice);
    const canPay = canPayOnline(context, { account, invoice });
    await renderDocumentPage(response, {
      kind: 'invoice',
      record: invoice,
      status: invoice.status,
      notice:
        SETTLED_NOTICES[invoice.status] ?? buildBalanceNotice(invoice, today),
      balance: formatMoney(balanceCents),
      canPay,
      paysDirectly: isUnpaid(invoice) && !canPay,
      // The customer is back from a checkout for this balance, and its confirmation has not arrived.
      refreshUrl:
        canPay &&
        request.query.checkout === String(balanceCents) &&
        buildSuccessUrl(response.locals),
      formTargets: canPay ? context.gateways.payments.pageSources : [],
    });
  };

  const startCheckout = async (request, response) => {
    const { account, invoice, pageUrl } = response.locals;
    if (!canPayOnline(context, { account, invoice })) {
      response.redirect(303, pageUrl);
      return;
    }
    try {
      const checkoutUrl = await openCheckout(context, {
        account,
        invoice,
        successUrl: buildSuccessUrl(response.locals),
        cancelUrl: pageUrl,
      });
      response.redirect(303, checkoutUrl);
    } catch (error) {
      if (!(error instanceof PaymentGatewayError)) {
        throw error;
      }
      logger.warn(error.message);
      throw new PageError(503, {
        title: 'Online payment isn’t available right now',
        message: 'You weren’t charged. Please try again in a few minutes.',
        action: { label: 'Back to the invoice', url: pageUrl },
      });
    }
  };

  const router = Router();
  router
    .route('/i/:token')
    .all(loadLink(context, 'invoice', { allowInactive: true }), loadInvoice)
    .get(showInvoice)
    .post(startCheckout);
  return router;
};
