import { use, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ColorSchemeContext } from '@/theme/colors';

/** Illustrations use the same paints in both themes. */
export const PAINTS = {
  outline: '#1B2427',
  teal: '#2CC7A7',
  violet: '#A995FA',
  amber: '#F5C04A',
  red: '#FF7070',
  white: '#FFFFFF',
};

const BACKDROP_COLORS = { light: '#DDF5EE', dark: '#A9DACE' };

type Props = {
  /** SVG shapes in a 180 by 140 box. They inherit a round 4 pt outline. */
  children: ReactNode;
};

export function Illustration({ children }: Props): ReactNode {
  return (
    <Svg aria-hidden width={180} height={140} viewBox="0 0 180 140">
      <Path
        d="M8 72C8 32 44 6 92 6s80 28 80 66-34 62-82 62S8 110 8 72Z"
        fill={BACKDROP_COLORS[use(ColorSchemeContext)]}
      />
      <G
        fill="none"
        stroke={PAINTS.outline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={28} cy={48} r={5} fill={PAINTS.white} />
        <Circle cx={154} cy={94} r={7} fill={PAINTS.amber} />
        {children}
      </G>
    </Svg>
  );
}
