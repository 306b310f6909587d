import {
  DOCUMENT_KINDS,
  STATUS_BADGES,
  describeLine,
  formatDocumentName,
  listTotalRows,
} from '../domain/billing/documents.js';
import { formatDetail } from '../domain/contacts/details.js';
import { formatDate, formatInstant } from '../domain/dates.js';
import { computeLineTotal, formatMoney } from '../domain/money.js';
import { joinParts } from '../domain/text.js';
import { renderPage } from './render.js';

const TONE_CLASSES = { green: 'success', amber: 'warning', red: 'error' };

const buildBadge = status => {
  const { label, tone } = STATUS_BADGES[status];
  return status === 'sent'
    ? null
    : { label, tone: TONE_CLASSES[tone] ?? 'info' };
};

/** The allow-list of what a customer sees of a quote or an invoice. */
const buildDocumentView = ({
  kind,
  record,
  status,
  contact,
  job,
  timezone,
}) => {
  const { dateField, dateLabel } = DOCUMENT_KINDS[kind];
  return {
    name: formatDocumentName(kind, record),
    title: record.title,
    badge: buildBadge(status),
    facts: [
      {
        label: 'For',
        value: joinParts([...new Set([contact.name, contact.company])], ', '),
      },
      ...(job?.address
        ? [
            {
              label: 'Work at',
              value: formatDetail({ value: job.address, town: job.town }),
            },
          ]
        : []),
      { label: 'Date', value: formatInstant(record.sentAt, timezone) },
      { label: dateLabel, value: formatDate(record[dateField]) },
    ],
    lines: record.lines.map(line => ({
      name: line.name,
      detail: describeLine(line, record.taxRatePct),
      amount: formatMoney(computeLineTotal(line)),
    })),
    totalRows: listTotalRows(record),
    notes: record.notes,
  };
};

/** Sends the page of `record`. `data` goes to the template `kind`; its `notice` is `{text, tone}`. */
export const renderDocumentPage = async (
  response,
  { kind, record, status, ...data },
) => {
  const { reader, account, business } = response.locals;
  const contact = await reader.getRecord('contacts', record.contactId);
  const document = buildDocumentView({
    kind,
    record,
    status,
    contact,
    job: await reader.findRecord('jobs', record.jobId),
    timezone: account.timezone,
  });
  renderPage(response, kind, {
    title: `${document.name} from ${business.name}`,
    styles: ['table', 'document'],
    document,
    ...data,
  });
};
