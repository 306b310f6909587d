import { buildJpegPath, buildMediaKey } from '../../functions/domain/media.js';
import {
  createDraftBroadcast,
  createPhotographedJob,
  createPublishedBroadcast,
  getBusinessPage,
} from '../support/broadcastFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

const publishBroadcast = (broadcastId, changes) =>
  account.runCommand('publishBroadcast', { broadcastId, changes });

const unpublishBroadcast = broadcastId =>
  account.runCommand('unpublishBroadcast', { broadcastId });

const findPost = broadcastId =>
  account.findRecord('publishedPosts', broadcastId);

const getSummary = () => account.getRecord('postSummaries', account.accountId);

const expectRefusal = async (broadcastId, expectedMessage) => {
  await expect(publishBroadcast(broadcastId)).rejects.toThrow(expectedMessage);
  expect(await findPost(broadcastId)).toBeNull();
};

describe('the public copy', () => {
  test('holds only public fields, with the position rounded', async () => {
    const { broadcastId, job, photo } = await createPublishedBroadcast(account);
    expect(await findPost(broadcastId)).toEqual({
      id: broadcastId,
      accountId: account.accountId,
      jobId: job.id,
      slug: 'new-kitchen-sink-arvada',
      title: 'New kitchen sink',
      body: '',
      service: 'Sinks',
      serviceSlug: 'sinks',
      areaLabel: 'Arvada',
      approxLat: 39.8025,
      approxLng: -105.0888,
      photos: [
        { key: photo.storageKey, kind: 'after', width: 1200, height: 900 },
      ],
      photoKeys: [photo.storageKey],
      completedOn: '2026-03-04',
      publishedAt: server.now,
      updatedAt: server.now,
    });
  });

  test('ignores later edits to the broadcast', async () => {
    const { broadcastId } = await createPublishedBroadcast(account);
    await account.updateRecord('broadcasts', broadcastId, {
      title: 'Avery Sample',
    });
    expect((await findPost(broadcastId)).title).toBe('New kitchen sink');
  });

  test('keeps its slug and publication time through an update', async () => {
    const { broadcastId, slug } = await createPublishedBroadcast(account);
    const publishedAt = server.now;
    server.now += 1000;
    await publishBroadcast(broadcastId, { title: 'Farmhouse sink' });
    expect(await findPost(broadcastId)).toMatchObject({
      title: 'Farmhouse sink',
      slug,
      publishedAt,
      updatedAt: server.now,
    });
  });

  test('is untouched by an update that changes nothing', async () => {
    const { broadcastId } = await createPublishedBroadcast(account);
    const post = await findPost(broadcastId);
    server.now += 1000;
    await publishBroadcast(broadcastId);
    expect(await findPost(broadcastId)).toEqual(post);
  });

  test('takes no server field from the changes', async () => {
    const { broadcastId } = await createPublishedBroadcast(account);
    const post = await findPost(broadcastId);
    await publishBroadcast(broadcastId, {
      slug: 'chosen',
      approxLat: 1,
      jobId: 'other',
    });
    expect(await findPost(broadcastId)).toEqual(post);
  });

  test('gets its own slug when two posts with one title are published at once', async () => {
    const drafts = [
      await createDraftBroadcast(account),
      await createDraftBroadcast(account),
    ];
    const [first, second] = await Promise.all(
      drafts.map(draft => publishBroadcast(draft.broadcastId)),
    );
    expect(first.slug).not.toBe(second.slug);
  });

  test('gets a slug when the title has no Latin letters', async () => {
    const { slug } = await createPublishedBroadcast(account, {
      title: '水槽',
      areaLabel: '',
    });
    expect(slug).toBe('project');
  });
});

describe('publishing refuses', () => {
  test.each([
    [
      { title: 'Sink for ÁVERY-SAMPLE' },
      "The title has your customer's full name",
    ],
    [
      { body: 'Done at 12 example ct.' },
      "The description has your customer's street address",
    ],
    [{ service: 'Sample, Avery' }, "The service has your customer's full name"],
    [
      { areaLabel: 'Example Court' },
      "The area has your customer's street address",
    ],
    [{ photoIds: [] }, 'Choose at least one photo'],
    [{ photoIds: [...'abcdefghijk'] }, 'Choose up to 10 photos'],
  ])('%j', async (fields, expectedMessage) => {
    const { broadcastId } = await createDraftBroadcast(account, fields);
    await expectRefusal(broadcastId, expectedMessage);
  });

  test('a job that is not completed', async () => {
    const { broadcastId, job } = await createDraftBroadcast(account);
    await account.updateRecord('jobs', job.id, { status: 'in_progress' });
    await expectRefusal(broadcastId, 'Mark the job complete');
  });

  test('a photo that is not uploaded', async () => {
    const { broadcastId, photo } = await createDraftBroadcast(account);
    await account.updateRecord('photos', photo.id, {
      storageKey: buildMediaKey(account.accountId, 'photo', 'queued'),
    });
    await expectRefusal(broadcastId, "hasn't finished uploading");
  });

  test("another job's photo", async () => {
    const { photo } = await createPhotographedJob(account);
    const { broadcastId } = await createDraftBroadcast(account, {
      photoIds: [photo.id],
    });
    await expectRefusal(broadcastId, 'no longer on this job');
  });

  test("another account's job", async () => {
    const { job, photo } = await createPhotographedJob(
      await server.createAccount(),
    );
    const { broadcastId } = await createDraftBroadcast(account, {
      jobId: job.id,
      photoIds: [photo.id],
    });
    await expectRefusal(broadcastId, 'no longer exists');
  });

  test("another account's image", async () => {
    const {
      photo: { storageKey },
    } = await createPhotographedJob(await server.createAccount());
    const { broadcastId, photo } = await createDraftBroadcast(account);
    await account.updateRecord('photos', photo.id, { storageKey });
    await expectRefusal(broadcastId, "hasn't finished uploading");
  });

  test('an update that names the customer, and keeps the live post', async () => {
    const { broadcastId } = await createPublishedBroadcast(account, {
      body: 'Fitted.',
    });
    await expect(
      publishBroadcast(broadcastId, { body: 'For Avery Sample' }),
    ).rejects.toThrow('full name');
    expect((await findPost(broadcastId)).body).toBe('Fitted.');
  });
});

test.each(['publishBroadcast', 'unpublishBroadcast'])(
  "%s refuses another account's broadcast",
  async name => {
    const { broadcastId } = await createPublishedBroadcast(
      await server.createAccount(),
    );
    await expect(
      account.runCommand(name, { broadcastId }),
    ).rejects.toMatchObject({ code: 'not-found' });
  },
);

describe('the page', () => {
  test('is published by the first broadcast', async () => {
    await createPublishedBroadcast(account);
    expect((await getBusinessPage(account)).published).toBe(true);
  });

  test('stays down once the Pro has unpublished it', async () => {
    await account.runCommand('publishPage');
    await account.runCommand('unpublishPage');
    await createPublishedBroadcast(account);
    expect((await getBusinessPage(account)).published).toBe(false);
  });
});

describe('unpublishing', () => {
  test('takes the photos down', async () => {
    const { broadcastId, photo } = await createPublishedBroadcast(account);
    const photoUrl = server.siteUrl + buildJpegPath(photo.storageKey);
    expect((await fetch(photoUrl)).status).toBe(200);
    await unpublishBroadcast(broadcastId);
    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('reserves the slug for the same post', async () => {
    const { broadcastId, slug } = await createPublishedBroadcast(account);
    await unpublishBroadcast(broadcastId);
    expect((await createPublishedBroadcast(account)).slug).not.toBe(slug);
    expect(await publishBroadcast(broadcastId)).toEqual({ slug });
  });
});

describe('the summary', () => {
  test('counts differently cased services as one', async () => {
    for (const service of ['Sinks', 'sinks', '']) {
      await createPublishedBroadcast(account, { service });
    }
    expect(await getSummary()).toMatchObject({
      postCount: 3,
      services: [{ slug: 'sinks', name: 'Sinks', postCount: 2 }],
    });
  });

  test('follows a change of service', async () => {
    const { broadcastId } = await createPublishedBroadcast(account);
    await publishBroadcast(broadcastId, { service: 'Kitchens' });
    expect(await getSummary()).toMatchObject({
      postCount: 1,
      services: [{ slug: 'kitchens', postCount: 1 }],
    });
  });

  test('subtracts a post once when it is unpublished twice', async () => {
    const { broadcastId } = await createPublishedBroadcast(account);
    await unpublishBroadcast(broadcastId);
    await unpublishBroadcast(broadcastId);
    expect(await getSummary()).toMatchObject({ postCount: 0, services: [] });
  });
});
