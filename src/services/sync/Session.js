import {
  INACTIVE_ACCOUNT_MESSAGE,
  UserError,
} from '../../../functions/domain/errors';
import { Emitter } from '../../utils/Emitter';
import { signInUser, signOutUser, watchUserId } from '../firebase/auth';
import { convertNetworkError } from '../firebase/network';
import { createRemote } from '../firebase/remote';
import { openAccountData } from './accountData';

const SAVED_ACCOUNT_KEY = 'accountId';
const EXPIRED_MESSAGE =
  'Please sign in again. Your drafts and unsent changes are kept.';

/**
 * Tracks who is signed in. `state.status` is loading, signedOut (with an optional
 * `notice`), signedIn (with `accountData`) or failed (with `error`).
 */
export class Session extends Emitter {
  #firebase;
  #createStorage;
  #storage;
  #stopWatchingUser = null;
  state = { status: 'loading' };

  constructor({ firebase, createStorage }) {
    super();
    this.#firebase = firebase;
    this.#createStorage = createStorage;
    this.#storage = createStorage('session');
  }

  /** Opens the saved account without waiting for Auth, which can take a minute on a bad network. */
  async restore() {
    try {
      const accountId = await this.#storage.getItem(SAVED_ACCOUNT_KEY);
      if (accountId) {
        await this.#open(accountId);
      } else {
        this.#setState({ status: 'signedOut' });
      }
    } catch (error) {
      this.#setState({ status: 'failed', error });
    }
  }

  async signIn({ email, password }) {
    const accountId = await signInUser(this.#firebase, email, password);
    try {
      if (!(await createRemote(this.#firebase, accountId).isAccountActive())) {
        throw new UserError(INACTIVE_ACCOUNT_MESSAGE, 'permission-denied');
      }
      await this.#storage.setItem(SAVED_ACCOUNT_KEY, accountId);
      await this.#open(accountId);
    } catch (error) {
      await signOutUser(this.#firebase);
      throw convertNetworkError(error);
    }
  }

  /** Clears the local copy. The queue and drafts stay for the account's next sign-in. */
  async signOut(notice = undefined) {
    const { copy } = this.state.accountData;
    await this.#close(notice, async () => {
      await signOutUser(this.#firebase);
      await copy.clear();
    });
  }

  async #open(accountId) {
    const accountData = await openAccountData({
      accountId,
      remote: createRemote(this.#firebase, accountId),
      createStorage: this.#createStorage,
    });
    this.#setState({ status: 'signedIn', accountData });
    this.#stopWatchingUser = watchUserId(this.#firebase, userId => {
      if (userId === accountId) {
        accountData.engine.start(() => this.signOut(INACTIVE_ACCOUNT_MESSAGE));
      } else {
        this.#close(EXPIRED_MESSAGE);
      }
    });
  }

  async #close(notice, cleanUp = undefined) {
    this.#stopWatchingUser();
    this.state.accountData.engine.stop();
    try {
      await this.#storage.removeItem(SAVED_ACCOUNT_KEY);
      await cleanUp?.();
    } finally {
      this.#setState({ status: 'signedOut', notice });
    }
  }

  #setState(state) {
    this.state = state;
    this.emit(state);
  }
}
