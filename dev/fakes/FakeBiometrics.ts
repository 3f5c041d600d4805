import type { BiometricAvailability, Biometrics } from '@/services/types';
import { FakeSignal } from './FakeSignal';

export class FakeBiometrics implements Biometrics {
  readonly availability = new FakeSignal<BiometricAvailability>('available');
  readonly isAccepting = new FakeSignal(true);
  promptCount = 0;

  async getAvailability(): Promise<BiometricAvailability> {
    return this.availability.getValue();
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    return this.isAccepting.getValue();
  }
}
