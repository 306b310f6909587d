import { Router } from 'express';
import {
  SLOT_UNAVAILABLE_MESSAGE,
  formatSlotStart,
} from '../../domain/slots.js';
import { readBookingDays } from '../../features/bookings/bookingDays.js';
import { EMPTY_FORM, parseFormBody } from '../forms.js';
import { renderMessagePage, renderPage } from '../render.js';
import { renderPublicPage } from '../renderPublicPage.js';
import {
  buildChosenSlotView,
  buildSlotPickerView,
  hasSlots,
  listSlotOptions,
} from '../views/bookingView.js';
import { submitVisitorForm, validateVisitorForm } from '../visitorForm.js';

const INSTANT_PATTERN = /^\d{13}$/;

const findSlot = (days, startText) =>
  days.flatMap(day => day.slots).find(slot => String(slot.start) === startText);

const renderSlotPicker = (response, days, requestedDate) => {
  const { account, business } = response.locals;
  renderPublicPage(response, 'booking', {
    name: 'Book a time',
    path: '/book',
    description: `See when ${business.name} is free and book a visit online.`,
    styles: ['booking'],
    picker: days.some(hasSlots)
      ? buildSlotPickerView(days, requestedDate, account.timezone)
      : null,
  });
};

/** Without a `slot`, the form offers every open time, so that choosing again loses no typed text. */
const renderBookingForm = (response, { days, slot, form }) => {
  const { account, business } = response.locals;
  renderPage(response, 'bookingForm', {
    title: `Your details | ${business.name}`,
    status: slot ? form.failure?.status : 409,
    styles: ['form', 'booking'],
    form,
    slot: slot && buildChosenSlotView(slot, account.timezone),
    openSlots: slot ? [] : listSlotOptions(days, account.timezone),
    unavailableMessage: SLOT_UNAVAILABLE_MESSAGE,
  });
};

const renderBookingClosed = response =>
  renderMessagePage(response, {
    status: 404,
    title: 'No online booking right now',
    message: 'Tell us what you need and we’ll find a time together.',
    action: {
      label: 'Send a request',
      url: `${response.locals.business.url}/request`,
    },
  });

export const createBookingRouter = context => {
  const router = Router();
  const readDays = response =>
    readBookingDays(response.locals, context.getNow());

  router.get('/:slug/book', async (request, response) => {
    if (!response.locals.business.isBookable) {
      renderBookingClosed(response);
      return;
    }
    const { date, start } = request.query;
    const days = await readDays(response);
    if (start) {
      renderBookingForm(response, {
        days,
        slot: findSlot(days, start),
        form: EMPTY_FORM,
      });
    } else {
      renderSlotPicker(response, days, date);
    }
  });

  router.post('/:slug/book', parseFormBody, async (request, response) => {
    const { account, business } = response.locals;
    const days = await readDays(response);
    const slot = findSlot(days, request.body.start);
    if (!slot) {
      renderBookingForm(response, {
        days,
        form: validateVisitorForm(request.body),
      });
      return;
    }
    const form = await submitVisitorForm(context, request, {
      accountId: account.id,
      kind: 'booking',
      pagePath: `/${business.slug}/book`,
      ...slot,
    });
    if (form.failure) {
      renderBookingForm(response, { days, slot, form });
      return;
    }
    response.redirect(303, `${business.url}/book/sent?start=${slot.start}`);
  });

  router.get('/:slug/book/sent', (request, response) => {
    const { account, business } = response.locals;
    const { start } = request.query;
    const time = INSTANT_PATTERN.test(start)
      ? formatSlotStart(Number(start), account.timezone)
      : 'your time';
    renderMessagePage(response, {
      title: 'Booking requested',
      message: `It isn’t final yet. ${business.name} will email or text you to confirm ${time}.`,
      tone: 'success',
      action: { label: 'Back to the home page', url: business.url },
    });
  });

  return router;
};
