import {
  formatDetail,
  listEmails,
  listLocations,
  listPhones,
} from '../domain/contacts/details.js';

/** Returns an addition of an import plan as `contacts check` prints it. */
export const describeAddition = ({ values, notes }) => ({
  name: values.name,
  phones: listPhones(values).map(formatDetail),
  emails: listEmails(values).map(formatDetail),
  addresses: listLocations(values).map(formatDetail),
  notes: notes.map(({ body }) => body),
});
