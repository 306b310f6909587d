import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Option } from 'commander';
import {
  decideQualification,
  listQualifications,
  viewQualification,
} from '../features/qualifications/verification.js';
import { printJson } from './printJson.js';

/** `mkdtemp` makes a directory that only the current user can read. */
const saveDocument = async bytes => {
  const directory = await mkdtemp(join(tmpdir(), 'curbcard-'));
  const path = join(directory, 'document.jpg');
  await writeFile(path, bytes);
  return path;
};

export const registerQualificationCommands = (program, getContext) => {
  const qualifications = program
    .command('qualifications')
    .description('check licenses, insurance and certifications');

  const createDecisionAction =
    status =>
    async (id, version, { reason }) => {
      await decideQualification(getContext(), id, { version, status, reason });
      console.log(`${id} is ${status}`);
    };

  qualifications
    .command('list')
    .description('print up to 200 qualifications, longest waiting first')
    .addOption(
      new Option('--status <status>', 'the status to list')
        .choices(['pending', 'verified', 'rejected'])
        .default('pending'),
    )
    .action(async ({ status }) =>
      printJson(await listQualifications(getContext(), status)),
    );

  qualifications
    .command('view <id>')
    .description(
      'save the document to a temporary file, and print its path and the version',
    )
    .action(async id => {
      const { documentBytes, ...details } = await viewQualification(
        getContext(),
        id,
      );
      printJson({
        ...details,
        documentPath: await saveDocument(documentBytes),
      });
    });

  qualifications
    .command('verify <id> <version>')
    .description('verify the version that view printed, and email the Pro')
    .action(createDecisionAction('verified'));

  qualifications
    .command('reject <id> <version>')
    .description('reject the version that view printed, and email the Pro')
    .requiredOption('--reason <text>', 'what the Pro should correct')
    .action(createDecisionAction('rejected'));
};
