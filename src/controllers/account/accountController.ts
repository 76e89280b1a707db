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

export type AccountEvent =
  /** `sessionStarted` also follows a launch with a stored session. */
  | {type: 'sessionStarted' | 'sessionEnded'}
  | {type: 'accountDeleted'; accountId: string};

/** Owns the session, and keeps the cached account and tier in step with the server. */
export class AccountController {
  private readonly events = new Emitter<AccountEvent>();
  private readonly retryTimer: RetryTimer;

  constructor(private readonly context: ControllerContext) {
    const {backend, device} = context;
    const refreshInForeground = (): unknown =>
      device.appState.isInForeground() && this.refreshAccount();
    this.retryTimer = new RetryTimer(device, refreshInForeground);
    device.appState.subscribe(refreshInForeground);
    device.connectivity.subscribe(refreshInForeground);
    backend.onUnauthorized(() => this.expireSession());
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
    const {device, store} = this.context;
    const session: Session = {accountId: account.id, token};
    await device.secureStorage.setSecret(SESSION_KEY, JSON.stringify(session));
    // Observers of the account may send a request at once.
    this.context.backend.session = session;
    store.dispatch(setAccount(account));
    this.publishSession(session);
  }

  /** Works offline; the server's copy of the session then expires unused. */
  async signOut(): Promise<void> {
    this.context.backend
      .sendRequest({method: 'DELETE', url: '/auth/session'})
      .catch(noop);
    await this.clearAccount();
  }

  /** Rejects, and changes nothing, unless the server has deleted the account. */
  async deleteAccount(): Promise<void> {
    const {backend} = this.context;
    const accountId = backend.session?.accountId ?? '';
    await backend.sendRequest({method: 'DELETE', url: '/me'});
    await this.clearAccount();
    this.events.emit({type: 'accountDeleted', accountId});
  }

  /** Never rejects: a failure is retried with backoff. */
  async refreshAccount(): Promise<void> {
    const {backend, store} = this.context;
    if (!selectIsSignedIn(store.getState())) {
      return;
    }
    const session = backend.session ?? (await this.loadSession());
    try {
      const account =
        session && (await backend.sendRequest<Account>({url: '/me'}, session));
      if (account && session === backend.session) {
        store.dispatch(setAccount(account));
        this.retryTimer.resetBackoff();
      }
    } catch (error) {
      this.retryTimer.handleFailure('Refreshing the account failed', error);
    }
  }

  /** A read error is not a sign-out: the next refresh reads again. */
  private async loadSession(): Promise<Session | undefined> {
    const {backend, device, store} = this.context;
    try {
      const json = await device.secureStorage.getSecret(SESSION_KEY);
      const session: Session | undefined = json && JSON.parse(json);
      if (session?.accountId === selectAccount(store.getState())?.id) {
        this.publishSession(session);
      } else {
        await this.expireSession();
      }
    } catch (error) {
      device.logger.logError('Reading the session failed', error);
    }
    return backend.session;
  }

  private expireSession(): Promise<void> {
    this.context.store.dispatch(expireSession());
    this.publishSession(undefined);
    return this.removeStoredSession();
  }

  private clearAccount(): Promise<void> {
    this.context.store.dispatch(clearAccount());
    this.publishSession(undefined);
    return this.removeStoredSession();
  }

  private publishSession(session: Session | undefined): void {
    const {backend, store} = this.context;
    backend.session = session;
    store.dispatch(backendApi.util.resetApiState());
    this.events.emit({type: session ? 'sessionStarted' : 'sessionEnded'});
  }

  private removeStoredSession(): Promise<void> {
    const {logger, secureStorage} = this.context.device;
    return secureStorage
      .removeSecret(SESSION_KEY)
      .catch(error => logger.logError('Removing the session failed', error));
  }
}
