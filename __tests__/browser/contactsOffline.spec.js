import { getUrl } from '../../dev/addresses.js';
import {
  expect,
  expectRecords,
  getButton,
  getField,
  getRow,
  getText,
  openTab,
  signIn,
  test,
} from '../support/browser.js';
import {
  INES,
  addNote,
  openContact,
  signInAndFill,
} from '../support/contacts.js';

test.describe('with a note added offline', () => {
  test.beforeEach(async ({ page, context, account }) => {
    await account.createRecord('contacts', INES);
    await signInAndFill(page, account);
    await context.setOffline(true);
    await openContact(page);
    await addNote(page, 'Gate code 4471');
    await expect(getText(page, 'Pending')).toBeVisible();
  });

  const expectOneSyncedNote = async (page, account) => {
    await page.context().setOffline(false);
    await expect(getText(page, 'Pending')).toBeHidden();
    await expect(getText(page, 'Gate code 4471')).toHaveCount(1);
    await expectRecords(account, 'notes').toMatchObject([
      { body: 'Gate code 4471' },
    ]);
  };

  test('acceptance check 11: it is pending, and syncs after reconnecting', async ({
    page,
    account,
  }) => {
    expect(await account.queryRecords('notes')).toEqual([]);
    await expectOneSyncedNote(page, account);
  });

  test('case O1: it stays pending across a restart, then syncs once', async ({
    page,
    account,
  }) => {
    await page.reload();
    await openContact(page);
    await expect(getText(page, 'Pending')).toBeVisible();
    await expectOneSyncedNote(page, account);
  });

  test('case O3: full storage refuses the next note, keeping its text and the queue', async ({
    page,
    account,
  }) => {
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Quota exceeded', 'QuotaExceededError');
      };
    });
    await addNote(page, 'Bring a ladder');
    await expect(
      getText(page.getByRole('dialog'), "phone's storage is full"),
    ).toBeVisible();
    await expect(getField(page, 'Note')).toHaveValue('Bring a ladder');
    await page.reload();
    await openContact(page);
    await expectOneSyncedNote(page, account);
  });
});

test.describe('with 60 contacts', () => {
  const NAMES = Array.from({ length: 60 }, (_, index) => `Avery ${10 + index}`);

  test.beforeEach(({ account }) =>
    account.createRecords(
      'contacts',
      NAMES.map(name => ({ name, phone: INES.phone })),
    ),
  );

  /** The list is virtualized, so names are collected while it scrolls. */
  const expectAllNames = async page => {
    const names = new Set();
    const collectNames = async () => {
      const visibleNames = await getText(page, /^Avery \d+$/).evaluateAll(
        elements => {
          const sorted = elements.sort((first, second) =>
            first.textContent.localeCompare(second.textContent),
          );
          sorted.at(-1)?.scrollIntoView({ block: 'center' });
          return sorted.map(element => element.textContent);
        },
      );
      visibleNames.forEach(name => names.add(name));
      return [...names].sort();
    };
    await expect.poll(collectNames, { intervals: [100] }).toEqual(NAMES);
  };

  test('case O2: all show when the server is unreachable', async ({
    page,
    context,
    account,
  }) => {
    await signInAndFill(page, account);
    await context.route(
      url => url.origin !== getUrl('app'),
      route => route.abort(),
    );
    await page.reload();
    await openTab(page, 'Leads and Customers');
    await expectAllNames(page);
  });

  test('search results page past the first 50', async ({ page, account }) => {
    await signInAndFill(page, account);
    await openTab(page, 'Leads and Customers');
    await getField(page, 'Search').fill('avery');
    await expectAllNames(page);
  });

  test('Home and search say so until the first fill completes', async ({
    page,
    context,
    account,
  }) => {
    let releasePull;
    const pullRelease = new Promise(resolve => (releasePull = resolve));
    await context.route(/:runQuery/, async route => {
      if (/"contacts".*"seq"/.test(route.request().postData())) {
        await pullRelease;
      }
      await route.continue();
    });
    await signIn(page, account);
    await expect(getText(page, 'Still loading your account')).toBeVisible();
    await expect(getButton(page, 'Add your first lead')).toBeHidden();
    await openTab(page, 'Leads and Customers');
    await expect(getRow(page, 'Avery 10')).toBeVisible();
    await getField(page, 'Search').fill('avery 69');
    await expect(getText(page, 'Still loading your contacts')).toBeVisible();
    releasePull();
    await expect(getRow(page, 'Avery 69')).toBeVisible();
  });
});
