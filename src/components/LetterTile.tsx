import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTint, useColors } from '@/theme/colors';
import { Text, type TextColor } from './Text';

const TILE_COLORS = ['info', 'pro', 'success', 'primary', 'warning'] as const;

type Props = {
  name: string;
  /** By default it follows from `name`. */
  color?: TextColor;
  isSmall?: boolean;
};

function getTileColor(name: string): TextColor {
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TILE_COLORS[codeSum % TILE_COLORS.length] ?? 'primary';
}

export function LetterTile({ name, color, isSmall }: Props): ReactNode {
  const tileColor = color ?? getTileColor(name);
  const backgroundColor = getTint(useColors()[tileColor]);
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center',
        isSmall ? 'h-7 w-7 rounded-full' : 'h-10 w-10 rounded-field',
      )}
      style={{ backgroundColor }}
    >
      <Text
        variant={isSmall ? 'caption' : 'label'}
        weight="extrabold"
        color={tileColor}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
