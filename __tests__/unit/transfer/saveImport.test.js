import { randomUUID } from 'node:crypto';
import { saveImport } from '../../../functions/domain/transfer/saveImport.js';
import {
  buildContact,
  buildLargeCsv,
  planFile,
} from '../../support/contactFiles.js';

const ROW_COUNT = 450;

test('importing a file again after an interruption adds each missing person once, with notes', async () => {
  const savedRecords = [];
  const listSaved = name =>
    savedRecords.filter(({ collection }) => collection === name);
  const storeBatch = ({ records }) => savedRecords.push(...records);
  const importFile = async saveBatch => {
    const contacts = listSaved('contacts').map(({ id, values }) =>
      buildContact(id, values),
    );
    const plan = await planFile(buildLargeCsv(ROW_COUNT), contacts);
    await saveImport({
      plan,
      fileName: 'customers.csv',
      kind: 'customer',
      createId: randomUUID,
      saveBatch,
    });
  };

  await expect(
    importFile(
      jest
        .fn()
        .mockImplementationOnce(storeBatch)
        .mockRejectedValue(new Error('Interrupted')),
    ),
  ).rejects.toThrow('Interrupted');
  await importFile(storeBatch);

  const names = listSaved('contacts').map(({ values }) => values.name);
  const notedContactIds = listSaved('notes').map(
    ({ values }) => values.contactId,
  );
  expect(names).toHaveLength(ROW_COUNT);
  expect(new Set(names).size).toBe(ROW_COUNT);
  expect(new Set(notedContactIds).size).toBe(ROW_COUNT);
});
