import { readFile, stat, writeFile } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import { EXPORT_FORMATS } from '../domain/transfer/exportContacts.js';
import { planImport } from '../domain/transfer/planImport.js';
import { readContactFile } from '../domain/transfer/readContactFile.js';
import { formatCount } from '../domain/text.js';
import { getAccountIdByEmail } from '../features/accounts/manageAccount.js';
import {
  exportAccountContacts,
  importAccountContacts,
} from '../features/contacts/transferContacts.js';
import { describeAddition } from './describeAddition.js';
import { printJson } from './printJson.js';

const OWNER_ONLY_MODE = 0o600;

const readSource = async path =>
  readContactFile({
    name: basename(path),
    size: (await stat(path)).size,
    readBytes: () => readFile(path),
  });

const printReport = (fields, plan) => {
  const skipped = plan.skipped.map(({ row, reason }) => ({ row, reason }));
  printJson({ ...fields, skipped });
};

const getExportFormat = path => {
  const format = Object.keys(EXPORT_FORMATS).find(
    key => `.${EXPORT_FORMATS[key].extension}` === extname(path).toLowerCase(),
  );
  if (!format) {
    throw new Error(`file must end in .csv or .vcf, got "${path}"`);
  }
  return format;
};

export const registerContactCommands = (program, getContext) => {
  const contacts = program
    .command('contacts')
    .description('check, import and export CSV and vCard files');

  contacts
    .command('check <file>')
    .description('print the contacts that a file holds; needs no server')
    .action(async path => {
      const plan = await planImport(await readSource(path), []);
      printReport({ contacts: plan.added.map(describeAddition) }, plan);
    });

  contacts
    .command('import <email> <file>')
    .description("add a file's new contacts to an account")
    .option('--leads', 'import them as leads instead of customers')
    .action(async (email, path, { leads }) => {
      const source = await readSource(path);
      const context = getContext();
      const plan = await importAccountContacts(
        context,
        await getAccountIdByEmail(context, email),
        {
          source,
          kind: leads ? 'lead' : 'customer',
        },
      );
      printReport(
        {
          addedCount: plan.added.length,
          combinedRows: plan.added.flatMap(({ combinedRows }) => combinedRows),
          existing: plan.existing,
        },
        plan,
      );
    });

  contacts
    .command('export <email> <file>')
    .description(
      "write an account's contacts and notes to a new .csv or .vcf file",
    )
    .action(async (email, path) => {
      const format = getExportFormat(path);
      const context = getContext();
      const accountId = await getAccountIdByEmail(context, email);
      const { contactCount, text } = await exportAccountContacts(
        context,
        accountId,
        format,
      );
      await writeFile(path, text, { flag: 'wx', mode: OWNER_ONLY_MODE });
      console.log(`Wrote ${formatCount(contactCount, 'contact')} to ${path}`);
    });
};
