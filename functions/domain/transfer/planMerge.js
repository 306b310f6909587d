import { listEmails, listLocations, listPhones } from '../contacts/details.js';
import { formatDate } from '../dates.js';
import { MAX_ITEMS } from '../limits.js';
import { buildDetailFields } from './detailFields.js';
import { formatExtras, splitNoteBody } from './noteText.js';

export const TEXT_FIELD_LABELS = {
  name: 'Also known as',
  company: 'Company',
  source: 'Source',
  need: 'What they need',
};

// An open stage outranks a closed one, so a merge never hides a waiting lead.
const STAGE_PRIORITY = ['quoted', 'contacted', 'new', 'won', 'lost'];

export const formatMergeNote = extras =>
  `From a merged contact\n${formatExtras(extras)}`;

const listAscending = (contacts, field) =>
  [...new Set(contacts.map(contact => contact[field]))]
    .filter(value => value !== null)
    .sort((first, second) => (first < second ? -1 : 1));

/**
 * Returns the `fields` to write to `survivor`, and the `noteBodies` that keep each
 * value that fits no field of the merged contact.
 */
export const planMerge = (survivor, duplicate) => {
  const contacts = [survivor, duplicate];
  const { fields, extras } = buildDetailFields({
    phones: contacts.flatMap(listPhones),
    emails: contacts.flatMap(listEmails),
    addresses: contacts.flatMap(listLocations),
  });

  for (const [field, label] of Object.entries(TEXT_FIELD_LABELS)) {
    fields[field] = survivor[field] || duplicate[field];
    if (duplicate[field] && duplicate[field] !== fields[field]) {
      extras.push({ label, value: duplicate[field] });
    }
  }

  // A map pin belongs to its contact's primary address.
  const pinnedContacts = contacts.filter(contact => contact.lat !== null);
  const { lat = null, lng = null } =
    pinnedContacts.find(({ address }) => address === fields.address) ?? {};
  for (const contact of pinnedContacts) {
    if (contact.lat !== lat || contact.lng !== lng) {
      extras.push({
        label: 'Map pin',
        value: `${contact.lat}, ${contact.lng}`,
      });
    }
  }

  const [followUpOn = null, laterFollowUpOn] = listAscending(
    contacts,
    'followUpOn',
  );
  if (laterFollowUpOn) {
    extras.push({ label: 'Follow up', value: formatDate(laterFollowUpOn) });
  }

  const hasValue = (field, value) =>
    contacts.some(contact => contact[field] === value);
  return {
    fields: {
      ...fields,
      lat,
      lng,
      followUpOn,
      kind: hasValue('kind', 'customer') ? 'customer' : 'lead',
      stage: STAGE_PRIORITY.find(stage => hasValue('stage', stage)) ?? null,
      waitingSince: listAscending(contacts, 'waitingSince')[0] ?? null,
      createdAt: listAscending(contacts, 'createdAt')[0],
      archived: !hasValue('archived', false),
      distinctFromIds: [
        ...new Set(contacts.flatMap(contact => contact.distinctFromIds)),
      ]
        .filter(id => !hasValue('id', id))
        .slice(-MAX_ITEMS.contactDetails),
    },
    noteBodies: extras.length > 0 ? splitNoteBody(formatMergeNote(extras)) : [],
  };
};
