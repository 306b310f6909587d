import {
  decideQualification,
  viewQualification,
} from '../../functions/features/qualifications/verification.js';
import {
  expect,
  expectNoAxeViolations,
  expectRecords,
  getButton,
  getField,
  getRow,
  getText,
  openFromMore,
  signIn,
  test,
} from '../support/browser.js';
import { getLoadedImage, pickPhotos } from '../support/photoFlows.js';
import { countStoredFiles, storeTestImage } from '../support/testImages.js';

const TITLE = 'Master Plumber';

const openQualifications = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Web page');
  await getRow(page, 'Qualifications').click();
};

const getQualificationRow = (page, status) =>
  page.getByRole('button', { name: new RegExp(`^${TITLE}.*${status}$`) });

const pickDocument = async page => {
  await pickPhotos(page, 'Library: document photo');
  await getLoadedImage(page, 'Document photo').waitFor();
};

const expectFileCount = (account, key, count) =>
  expect.poll(() => countStoredFiles(account, key)).toBe(count);

const startQualification = async (page, account) => {
  await openQualifications(page, account);
  await getButton(page, 'Add your first qualification').click();
  await getField(page, 'Title').fill(TITLE);
};

test('a new qualification needs a document', async ({ page, account }) => {
  await startQualification(page, account);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Add a photo of the document')).toBeVisible();
});

test('a new qualification is Pending until staff verify it', async ({
  page,
  account,
}) => {
  await startQualification(page, account);
  await pickDocument(page);
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect(getQualificationRow(page, 'Pending')).toBeVisible();

  await expectRecords(account, 'qualifications').toHaveLength(1);
  const [{ id, documentKey }] = await account.queryRecords('qualifications');
  await expectFileCount(account, documentKey, 1);
  const { version } = await viewQualification(account.context, id);
  await decideQualification(account.context, id, {
    version,
    status: 'verified',
  });
  await expect(getQualificationRow(page, 'Verified')).toBeVisible();
  await expectNoAxeViolations(page);
});

test.describe('a verified qualification', () => {
  let qualification;

  test.beforeEach(async ({ page, account }) => {
    qualification = await account.createRecord('qualifications', {
      title: TITLE,
      documentKey: await storeTestImage(account, 'qualification'),
      status: 'verified',
    });
    await openQualifications(page, account);
  });

  test('shows as Expired after its date', async ({ page, account }) => {
    await account.updateRecord('qualifications', qualification.id, {
      expiresOn: '2020-01-01',
    });
    await expect(getQualificationRow(page, 'Expired')).toBeVisible();
  });

  test('stays verified when saved unchanged', async ({ page }) => {
    await getQualificationRow(page, 'Verified').click();
    await getButton(page, 'Save').click();
    await expect(getQualificationRow(page, 'Verified')).toBeVisible();
  });

  test('returns to Pending with a new document, and the old one is removed', async ({
    page,
    account,
  }) => {
    await getQualificationRow(page, 'Verified').click();
    await getButton(page, 'Remove document photo').click();
    await pickDocument(page);
    await getButton(page, 'Save').click();
    await expect(getQualificationRow(page, 'Pending')).toBeVisible();
    await expectFileCount(account, qualification.documentKey, 0);
  });

  test('is deleted with its document', async ({ page, account }) => {
    await getQualificationRow(page, 'Verified').click();
    await getButton(page, 'Delete qualification').click();
    await getButton(page, 'Delete').click();
    await expect(getText(page, 'No qualifications yet')).toBeVisible();
    await expectFileCount(account, qualification.documentKey, 0);
  });
});
