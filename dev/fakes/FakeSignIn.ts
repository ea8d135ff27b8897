import type { AppleCredential, GoogleCredential, SignInService } from '@platform/types';

import type { TestAccount } from '../testAccounts';
import { ListenerSet } from './ListenerSet';

export class FakeSignIn implements SignInService {
  /** When set, every sign-in ends with this result and the account picker stays closed. */
  nextResult: TestAccount | 'cancelled' | 'failure' | null = null;

  private resolveSelection: ((account: TestAccount | null) => void) | null = null;
  private readonly pickerListeners = new ListenerSet();

  signInWithGoogle = async (): Promise<GoogleCredential | null> => {
    const account = await this.requestAccount();
    return account && { idToken: `dev:${account.subject}`, displayName: account.displayName };
  };

  signInWithApple = async (): Promise<AppleCredential | null> => {
    const credential = await this.signInWithGoogle();
    return credential && { ...credential, nonce: 'development-nonce', authorizationCode: null };
  };

  signOut = (): Promise<void> => Promise.resolve();

  isPickerOpen = (): boolean => this.resolveSelection !== null;

  subscribeToPicker = this.pickerListeners.add;

  /** Closes the picker. An `account` of `null` cancels the sign-in. */
  selectAccount = (account: TestAccount | null): void => {
    this.resolveSelection?.(account);
    this.resolveSelection = null;
    this.pickerListeners.emit();
  };

  private requestAccount(): Promise<TestAccount | null> {
    if (this.nextResult === 'failure') {
      return Promise.reject(new Error('FakeSignIn.nextResult is "failure"'));
    }
    if (this.nextResult !== null) {
      return Promise.resolve(this.nextResult === 'cancelled' ? null : this.nextResult);
    }
    return new Promise(resolve => {
      this.resolveSelection = resolve;
      this.pickerListeners.emit();
    });
  }
}
