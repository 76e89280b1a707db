import type {UnknownAction} from '@reduxjs/toolkit';
import noop from 'lodash/noop';
import type {
  Account,
  CodeVerification,
  SignInResponse,
} from '../../../contract/accounts';
import {
  clearAccount,
  expireSession,
  selectAccount,
  selectIsSignedIn,
  setAccount,
} from '../../core/slices/account.slice';
import {Emitter, type Listener, type Unsubscribe} from '../../device/emitter';
import {backendApi} from '../../services/backendApi';
import type {Session} from '../../services/backendClient';
import type {ControllerContext} from '../controllerContext';
import {RetryTimer} from '../retryTimer';

const SESSION_KEY = 'session';

type AccountEvent =
  /** `sessionStarted` also follows a launch with a stored session. */
  | {type: 'sessionStarted' | 'sessionEnded'}
  | {type: 'accountDeleted'; accountId: string};

/** Owns the session, and keeps the cached account and tier in step with the server. */
export class AccountController {
  private readonly events = new Emitter<AccountEvent>();
  private readonly retryTimer: RetryTimer;
  /** Lets a refresh detect that a newer answer has overtaken it. */
  private revision = 0;

  constructor(private readonly context: ControllerContext) {
    const {backend, device} = context;
    const refreshInForeground = (): unknown =>
      device.appState.isInForeground() && this.refreshAccount();
    this.retryTimer = new RetryTimer(device, refreshInForeground);
    device.appState.subscribe(refreshInForeground);
    device.connectivity.subscribe(refreshInForeground);
    backend.onUnauthorized(() => this.endSession(expireSession()));
  }

  subscribe(listener: Listener<AccountEvent>): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** Call once at launch. It does not wait for the server. */
  async restoreSession(): Promise<void> {
    if (selectIsSignedIn(this.context.store.getState())) {
      await this.loadSession();
      this.refreshAccount();
    } else {
      // The iOS keychain can hold the token of an earlier installation.
      await this.removeStoredSession();
    }
  }

  async signIn(verification: CodeVerification): Promise<void> {
    const response = await this.context.backend.sendRequest<SignInResponse>({
      method: 'POST',
      url: '/auth/verify',
      data: verification,
    });
    await this.startSession(response);
  }

  async startSession({token, account}: SignInResponse): Promise<void> {
    const {backend, device} = this.context;
    const session: Session = {accountId: account.id, token};
    await device.secureStorage.setSecret(SESSION_KEY, JSON.stringify(session));
    backend.session = session;
    this.updateAccount(account);
    this.publishSessionChange();
  }

  /** Works offline; the server's copy of the session then expires unused. */
  async signOut(): Promise<void> {
    this.context.backend
      .sendRequest({method: 'DELETE', url: '/auth/session'})
      .catch(noop);
    await this.endSession(clearAccount());
  }

  /** Rejects, and changes nothing, unless the server has deleted the account. */
  async deleteAccount(): Promise<void> {
    const {backend} = this.context;
    const accountId = backend.session?.accountId ?? '';
    await backend.sendRequest({method: 'DELETE', url: '/me'});
    await this.endSession(clearAccount());
    this.events.emit({type: 'accountDeleted', accountId});
  }

  /** Never rejects: a failure is retried with backoff. */
  async refreshAccount(): Promise<void> {
    const {backend, store} = this.context;
    if (!selectIsSignedIn(store.getState())) {
      return;
    }
    if (!backend.session && !(await this.loadSession())) {
      return;
    }
    const revision = ++this.revision;
    try {
      const account = await backend.sendRequest<Account>({url: '/me'});
      if (revision === this.revision) {
        this.updateAccount(account);
      }
    } catch (error) {
      this.retryTimer.handleFailure('Refreshing the account failed', error);
    }
  }

  /** Caches an answer from the server, unless the user has signed out since. */
  updateAccount(account: Account): void {
    const {backend, store} = this.context;
    if (account.id === backend.session?.accountId) {
      this.revision++;
      this.retryTimer.resetBackoff();
      store.dispatch(setAccount(account));
    }
  }

  /** A read error is not a sign-out: the next refresh reads again. */
  private async loadSession(): Promise<Session | undefined> {
    const {backend, device, store} = this.context;
    try {
      const json = await device.secureStorage.getSecret(SESSION_KEY);
      // The user can sign out while the keychain is read.
      if (!selectIsSignedIn(store.getState())) {
        return undefined;
      }
      const session: Session | undefined = json && JSON.parse(json);
      if (session?.accountId === selectAccount(store.getState())?.id) {
        backend.session = session;
        this.publishSessionChange();
      } else {
        await this.endSession(expireSession());
      }
    } catch (error) {
      device.logger.logError('Reading the session failed', error);
    }
    return backend.session;
  }

  private endSession(action: UnknownAction): Promise<void> {
    this.context.backend.session = undefined;
    this.context.store.dispatch(action);
    this.publishSessionChange();
    return this.removeStoredSession();
  }

  private publishSessionChange(): void {
    const {backend, store} = this.context;
    store.dispatch(backendApi.util.resetApiState());
    this.events.emit({
      type: backend.session ? 'sessionStarted' : 'sessionEnded',
    });
  }

  private removeStoredSession(): Promise<void> {
    const {logger, secureStorage} = this.context.device;
    return secureStorage
      .removeSecret(SESSION_KEY)
      .catch(error => logger.logError('Removing the session failed', error));
  }
}
