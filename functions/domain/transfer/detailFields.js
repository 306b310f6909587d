import { formatDetail, getEmailKey } from '../contacts/details.js';
import { MAX_ITEMS, MAX_LENGTH } from '../limits.js';
import { foldText, joinParts } from '../text.js';

const EMPTY_DETAIL = { label: '', value: '', town: '' };

// Unlike a match key, this keeps an extension or a remark, which would otherwise be lost.
export const getPhoneIdentity = ({ value }) =>
  value
    .toLowerCase()
    .replace(/[\s()+./\u2010-\u2015-]/g, '')
    .replace(/^1(?=\d{10}(\D|$))/, '');

export const getEmailIdentity = ({ value }) => getEmailKey(value);

export const getAddressIdentity = detail =>
  foldText(formatDetail(detail)).replace(/[\s,.]+/g, ' ');

/** Returns a detail as an extra, such as "Phone (Work)" and its number. */
export const convertToExtra = (noun, detail) => ({
  label: detail.label ? `${noun} (${detail.label})` : noun,
  value: formatDetail(detail),
});

/** Joins the labels of equal `details`, and passes those that exceed a limit to `onOverflow`. */
const deduplicateDetails = (details, getIdentity, onOverflow) => {
  if (details.length <= 1) {
    return details;
  }
  const detailsByIdentity = new Map();
  for (const detail of details) {
    const identity = getIdentity(detail);
    const kept = detailsByIdentity.get(identity) ?? detail;
    const label = kept.label.toLowerCase().includes(detail.label.toLowerCase())
      ? kept.label
      : joinParts([kept.label, detail.label], ', ');
    const isListFull =
      !detailsByIdentity.has(identity) &&
      detailsByIdentity.size > MAX_ITEMS.contactDetails;
    if (isListFull || label.length > MAX_LENGTH.label) {
      onOverflow(detail);
    } else {
      detailsByIdentity.set(identity, { ...kept, label });
    }
  }
  return [...detailsByIdentity.values()];
};

/**
 * Returns the contact `fields` that hold the given details, the first of each kind as the
 * primary one, and as `extras` the details that no field can hold.
 */
export const buildDetailFields = ({ phones, emails, addresses }) => {
  const extras = [];
  const deduplicateList = (noun, details, getIdentity) =>
    deduplicateDetails(details, getIdentity, detail =>
      extras.push(convertToExtra(noun, detail)),
    );
  const [phone = EMPTY_DETAIL, ...morePhones] = deduplicateList(
    'Phone',
    phones,
    getPhoneIdentity,
  );
  const [email = EMPTY_DETAIL, ...moreEmails] = deduplicateList(
    'Email',
    emails,
    getEmailIdentity,
  );
  const [address = EMPTY_DETAIL, ...moreAddresses] = deduplicateList(
    'Address',
    addresses.filter(({ value }) => value),
    getAddressIdentity,
  );

  const town = address.value ? address.town : (addresses[0]?.town ?? '');
  for (const location of addresses) {
    if (!location.value && location.town !== town) {
      extras.push(convertToExtra('Town', location));
    }
  }
  return {
    extras,
    fields: {
      phone: phone.value,
      phoneLabel: phone.label,
      morePhones,
      email: email.value,
      emailLabel: email.label,
      moreEmails,
      address: address.value,
      addressLabel: address.label,
      town,
      moreAddresses,
    },
  };
};
