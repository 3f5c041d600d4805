import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card, CardBlock } from '@/components/Card';
import type { Option } from '@/components/ChipGroup';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useBiometrics } from '@/hooks/useBiometrics';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import type { ThemeSetting } from '@/stores/settingsStore';

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DeviceSettings(): ReactNode {
  const { services, stores } = useRuntime();
  const { theme, biometricLock, setTheme, setBiometricLock } = useStore(
    stores.settings,
  );
  const biometrics = useBiometrics();

  // Turning it on also authenticates, which proves that the user can unlock it again.
  const changeLock = useWrite(async (isOn: boolean) => {
    if (
      !(await services.biometrics.authenticate(
        isOn ? 'Turn on the app lock' : 'Turn off the app lock',
      ))
    )
      return;
    stores.lock.getState().markAuthenticated();
    await setBiometricLock(isOn);
  });

  return (
    <Section title="This device">
      <Card>
        <SwitchRow
          leading={<IconTile icon={ScanFace} color="info" />}
          title="App lock"
          subtitle={
            biometrics.explanation ??
            'Face or fingerprint at launch, and after a minute away'
          }
          isOn={biometricLock}
          isDisabled={!biometrics.isAvailable && !biometricLock}
          onChange={changeLock.run}
        />
        <CardBlock className="gap-2">
          <Text variant="label">Theme</Text>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        </CardBlock>
      </Card>
    </Section>
  );
}
