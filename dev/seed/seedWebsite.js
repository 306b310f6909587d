import { renderPicture } from './pictures/renderPicture.js';

const PAGE_TEXT = {
  phone: '(303) 555-0100',
  town: 'Denver',
  region: 'CO',
  trades: ['plumbing'],
  serviceArea: 'Denver, Arvada, Lakewood, Golden, Wheat Ridge',
  about: [
    'One plumber, one van, and a price agreed before the work starts. The person who answers the phone is the person who shows up.',
    'I repair and replace water heaters, pipes, sinks and toilets on the west side of Denver. Most jobs are done in one visit, and I leave the room cleaner than I found it.',
  ].join('\n\n'),
};

// The positions are town centers.
const POSTS_BY_SERVICE = {
  'Water heaters': {
    pictureName: 'waterHeater',
    position: { lat: 39.8028, lng: -105.0875 },
    body: 'The old tank had rusted through at the base and was leaking onto the floor. In went a 50-gallon gas heater with an expansion tank, new shut-off valves and a drain pan. Hot water was back by lunchtime.',
  },
  'Faucets and sinks': {
    pictureName: 'sink',
    position: { lat: 39.7392, lng: -104.9903 },
    body: 'Tape was all that held the old faucet together. I fitted a white farmhouse sink and a brass pull-down faucet, and replaced the trap and supply lines while the cabinet was open.',
  },
  'Leak repair': {
    pictureName: 'pipe',
    position: { lat: 39.7047, lng: -105.0814 },
    body: 'A corroded steel pipe split overnight and flooded the basement. I replaced the whole run in copper, and added a pressure gauge and a quarter-turn valve that anyone in the house can shut.',
  },
  Toilets: {
    pictureName: 'toilet',
    position: { lat: 39.7555, lng: -105.2211 },
    body: 'A crack in the tank had been seeping for weeks. The new dual-flush toilet sits on a fresh flange and seal, and uses about a third of the water.',
  },
};

/** Stores the `kind` (before or after) state of a picture as a photo of `job`, and returns the record. */
export const createJobPhoto = async (account, job, pictureName, kind) => {
  const { key, ...size } = await account.storeImage(
    'photo',
    await renderPicture(pictureName, kind),
  );
  return account.createRecord('photos', {
    jobId: job.id,
    kind,
    storageKey: key,
    takenAt: kind === 'before' ? job.start : job.end,
    ...size,
  });
};

const seedPost = async (account, job) => {
  const { pictureName, position, body } = POSTS_BY_SERVICE[job.service];
  const before = await createJobPhoto(account, job, pictureName, 'before');
  const after = await createJobPhoto(account, job, pictureName, 'after');
  await account.updateRecord('jobs', job.id, position);
  const broadcast = await account.createRecord('broadcasts', {
    jobId: job.id,
    title: job.title,
    body,
    service: job.service,
    areaLabel: job.town,
    photoIds: [before.id, after.id],
    createdAt: job.completedAt,
  });
  await account.runCommand('publishBroadcast', { broadcastId: broadcast.id });
};

/** Fills in and publishes the page, with a post for each completed job of `seedContacts`. */
export const seedWebsite = async account => {
  const [logo, cover, completedJobs] = await Promise.all([
    account.storeImage('logo', await renderPicture('logo')),
    account.storeImage('cover', await renderPicture('cover')),
    account.listRecordsBy('jobs', 'status', 'completed'),
  ]);
  await account.updateRecord('businessPages', account.accountId, {
    ...PAGE_TEXT,
    logoKey: logo.key,
    coverKey: cover.key,
  });
  await account.runCommand('publishPage');

  const jobs = completedJobs
    .filter(job => job.service in POSTS_BY_SERVICE)
    .sort((first, second) => first.completedAt - second.completedAt);
  for (const job of jobs) {
    await seedPost(account, job);
  }
};
