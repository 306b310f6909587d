import { buildRecord } from '../../functions/domain/collections.js';
import { planImport } from '../../functions/domain/transfer/planImport.js';
import { readContactFile } from '../../functions/domain/transfer/readContactFile.js';
import { describeAddition } from '../../functions/staff/describeAddition.js';

export const buildContact = (id, fields) => ({
  ...buildRecord('contacts', fields, 0),
  id,
});

/** `content` is a string, an array of lines or a Buffer. */
export const readSource = (content, name = 'contacts') => {
  const bytes = Buffer.from(
    Array.isArray(content) ? content.join('\r\n') : content,
  );
  return readContactFile({ name, size: bytes.length, readBytes: () => bytes });
};

export const planFile = async (content, existingContacts = []) =>
  planImport(await readSource(content), existingContacts);

/** Returns the file's contacts as `contacts check` prints them. */
export const readContacts = async content =>
  (await planFile(content)).added.map(describeAddition);

export const buildCard = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'].join('\r\n');

/** Returns a CSV of `rowCount` different people, each with an address, a note and an unmapped column. */
export const buildLargeCsv = rowCount =>
  [
    'Name,Mobile Phone,Email,Street,City,State,ZIP,Notes,Tags',
    ...Array.from(
      { length: rowCount },
      (_, index) =>
        `Sample Person ${index},(303) 555-01${String(index % 100).padStart(2, '0')},person${index}@example.com,${index + 1} Sample Street,Arvada,CO,80002,"Gate code ${index}, ""side"" door\nDog in the yard",Repeat`,
    ),
  ].join('\r\n');
