import { useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY } from '@/query/queryCache';
import { useServices } from '@/services/ServicesContext';

const EXPLANATIONS = {
  available: undefined,
  not_enrolled:
    'Set up face or fingerprint unlock in your device’s settings first.',
  unsupported:
    'This device has no face or fingerprint unlock that Zonelight may use.',
};

/** Checked again on resume, since the user enrols in the system's settings. */
export function useBiometrics(): {
  isAvailable: boolean;
  explanation: string | undefined;
} {
  const { biometrics } = useServices();
  const { data } = useQuery({
    ...MEMORY_ONLY,
    queryKey: ['device', 'biometrics'],
    queryFn: () => biometrics.getAvailability(),
    staleTime: 0,
  });
  return {
    isAvailable: data === 'available',
    explanation: data && EXPLANATIONS[data],
  };
}
