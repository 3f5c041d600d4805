import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, PAINTS } from './Illustration';

export function NoIssuesIllustration(): ReactNode {
  return (
    <Illustration>
      <Path
        d="M89 22C77 32 64 35 52 35v33c0 26 16 42 37 51 21-9 37-25 37-51V35c-12 0-25-3-37-13Z"
        fill={PAINTS.teal}
      />
      <Path d="m73 70 12 12 22-25" stroke={PAINTS.white} strokeWidth={7} />
      <Path
        d="m130 22 4 10 10 4-10 4-4 10-4-10-10-4 10-4Z"
        fill={PAINTS.violet}
        strokeWidth={3}
      />
    </Illustration>
  );
}
