import type { ReactNode } from 'react';
import type { Fakes } from '../fakes/createFakes';
import { ActionList, SignalChoice } from './SignalControls';

type Props = { fakes: Fakes };

export function DeviceControls({ fakes }: Props): ReactNode {
  function simulateAbsence(wallMs: number): void {
    fakes.appState.setValue('background');
    fakes.clock.advance(wallMs, 0);
    fakes.appState.setValue('active');
  }

  return (
    <>
      <SignalChoice
        label="Network"
        signal={fakes.isConnected}
        choices={{ Online: true, 'Airplane mode': false }}
      />
      <SignalChoice
        label="Biometrics"
        signal={fakes.biometrics.availability}
        choices={{
          Enrolled: 'available',
          'Not enrolled': 'not_enrolled',
          Unsupported: 'unsupported',
        }}
      />
      <SignalChoice
        label="Biometric prompt"
        signal={fakes.biometrics.isAccepting}
        choices={{ Succeeds: true, Fails: false }}
      />
      <SignalChoice
        label="Secure storage"
        signal={fakes.secrets.isFailing}
        choices={{ Works: false, Throws: true }}
      />
      <ActionList
        actions={[
          {
            label: 'Leave the app for 61 s',
            onPress: () => simulateAbsence(61_000),
          },
          {
            label: 'Set the clock back',
            onPress: () => simulateAbsence(-61_000),
          },
        ]}
      />
    </>
  );
}
