import type {
  Biometrics,
  KeyValueStorage,
  SecretOptions,
  SecretStorage,
} from '@/services/types';
import { FakeSignal } from './FakeSignal';

/** Keeps secrets unencrypted in `storage`. */
export class FakeSecrets implements SecretStorage {
  readonly isFailing = new FakeSignal(false);

  constructor(
    readonly storage: KeyValueStorage,
    private readonly biometrics: Biometrics,
  ) {}

  private async checkAccess(options?: SecretOptions): Promise<void> {
    if (this.isFailing.getValue())
      throw new Error('The keychain is unavailable');
    if (
      options?.requireAuthentication &&
      !(await this.biometrics.authenticate('Unlock secret'))
    ) {
      throw new Error('User canceled the authentication');
    }
  }

  async getSecret(
    key: string,
    options?: SecretOptions,
  ): Promise<string | null> {
    await this.checkAccess(options);
    return this.storage.getItem(key);
  }

  async setSecret(
    key: string,
    value: string,
    options?: SecretOptions,
  ): Promise<void> {
    await this.checkAccess(options);
    await this.storage.setItem(key, value);
  }

  async removeSecret(key: string): Promise<void> {
    await this.checkAccess();
    await this.storage.removeItem(key);
  }
}
