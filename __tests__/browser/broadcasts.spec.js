import { renderPicture } from '../../dev/seed/pictures/renderPicture.js';
import {
  JOB_POSITION,
  createDraftBroadcast,
  createPhotographedJob,
  createPublishedBroadcast,
} from '../support/broadcastFixtures.js';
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
import { openContact } from '../support/contacts.js';
import { pickPhotos } from '../support/photoFlows.js';

const FIRST_PUBLISH_MESSAGE = 'Published. Your web page is now public too.';

const getJobRow = page => getRow(page, 'New kitchen sink');

const openBroadcasts = async (page, account) => {
  await signIn(page, account);
  await openFromMore(page, 'Broadcasts');
};

const openNewBroadcast = async (page, account) => {
  await createPhotographedJob(account);
  await openBroadcasts(page, account);
  await getButton(page, 'New broadcast').click();
  await getJobRow(page).click();
  await getField(page, 'Title').waitFor();
};

const openExistingBroadcast = async (page, account) => {
  await openBroadcasts(page, account);
  await getJobRow(page).waitFor();
  await expectNoAxeViolations(page);
  await getJobRow(page).click();
};

test('acceptance check 9: a published broadcast shows with its area and without the street address', async ({
  page,
  visitorPage,
  account,
}) => {
  await openNewBroadcast(page, account);
  await expect(getField(page, 'Area')).toHaveValue('Arvada');
  await expectNoAxeViolations(page);
  await getButton(page, 'Publish').click();
  await expect(getJobRow(page)).toContainText('Published');

  for (const path of ['', '/projects/new-kitchen-sink-arvada']) {
    await visitorPage.goto(`/${account.slug}${path}`);
    await expect(visitorPage.getByRole('main')).toContainText(
      'New kitchen sink',
    );
    await expect(visitorPage.getByRole('main')).toContainText('Arvada');
    const html = await visitorPage.content();
    expect(html).not.toMatch(/example.court|avery/i);
    expect(html).not.toContain(String(JOB_POSITION.lat));
  }
});

test('three taps take a job with a photo from in progress to live', async ({
  page,
  visitorPage,
  account,
}) => {
  await createPhotographedJob(account, {
    title: 'New kitchen sink for Avery Sample',
    status: 'in_progress',
    completedAt: null,
  });
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, account);
  await openContact(page, 'Avery Sample');
  await getJobRow(page).first().click();
  await getButton(page, 'Library: after photo').scrollIntoViewIfNeeded();

  await getButton(page, 'Mark complete').click();
  await getButton(page, 'Complete').click();
  await expect(getText(page, 'also makes your web page public')).toBeVisible();
  await expect(getButton(page, 'Publish')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Publish').click();

  await expect(getText(page, FIRST_PUBLISH_MESSAGE)).toBeVisible();
  await visitorPage.goto(`/${account.slug}/projects/sinks-arvada`);
  await expect(visitorPage.getByRole('heading', { level: 1 })).toContainText(
    'Sinks',
  );
});

test("a description with the customer's street is refused with the reason", async ({
  page,
  account,
}) => {
  await openNewBroadcast(page, account);
  await getField(page, 'Description').fill('A great day on Example Ct.');
  await getButton(page, 'Publish').click();
  await expect(
    getText(page, "The description has your customer's street address"),
  ).toBeVisible();
  expect(await account.queryRecords('publishedPosts')).toEqual([]);
});

test('a post needs a photo', async ({ page, account }) => {
  await openNewBroadcast(page, account);
  await page.getByRole('checkbox', { name: 'Photo 1, after' }).click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Choose at least one photo')).toBeVisible();
});

test('photos added in the editor are uploaded and published', async ({
  page,
  account,
}) => {
  await openNewBroadcast(page, account);
  const buffer = await renderPicture('pipe');
  await pickPhotos(page, 'Library: after photo', [buffer, buffer]);
  await getText(page, '3 chosen').waitFor();
  await getButton(page, 'Publish').click();
  await expect(getJobRow(page)).toContainText('Published');
  const [post] = await account.queryRecords('publishedPosts');
  expect(post.photos).toHaveLength(3);
});

test('publishing offline fails at once, and a retry makes one post', async ({
  page,
  context,
  account,
}) => {
  await openNewBroadcast(page, account);
  await context.setOffline(true);
  await getField(page, 'Description').fill('Written with no signal.');
  await getButton(page, 'Publish').click();
  await expect(
    getText(page, "You're offline; try again when connected"),
  ).toBeVisible();

  await context.setOffline(false);
  await expectRecords(account, 'broadcasts').toMatchObject([
    { published: false },
  ]);
  await getButton(page, 'Publish').click();
  await expect(getJobRow(page)).toContainText('Published');
  expect(await account.queryRecords('broadcasts')).toMatchObject([
    { body: 'Written with no signal.' },
  ]);
});

test('updating a post changes its page and keeps its address', async ({
  page,
  visitorPage,
  account,
}) => {
  const { slug } = await createPublishedBroadcast(account);
  await openExistingBroadcast(page, account);
  await getField(page, 'Title').fill('Farmhouse sink');
  await getButton(page, 'Update post').click();
  await getRow(page, 'Farmhouse sink').waitFor();
  await visitorPage.goto(`/${account.slug}/projects/${slug}`);
  await expect(visitorPage.getByRole('heading', { level: 1 })).toContainText(
    'Farmhouse sink',
  );
});

test('unpublishing removes the post from the site', async ({
  page,
  visitorPage,
  account,
}) => {
  const { slug } = await createPublishedBroadcast(account);
  await openExistingBroadcast(page, account);
  await getButton(page, 'Unpublish').click();
  await getButton(page.getByRole('dialog'), 'Unpublish').click();
  await getButton(page, 'Delete draft').waitFor();
  const response = await visitorPage.goto(`/${account.slug}/projects/${slug}`);
  expect(response.status()).toBe(404);
});

test('a draft can be deleted', async ({ page, account }) => {
  await createDraftBroadcast(account);
  await openExistingBroadcast(page, account);
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Show off your work')).toBeVisible();
  await expectRecords(account, 'broadcasts').toEqual([]);
});
