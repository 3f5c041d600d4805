// The library calls widget components as plain functions, where React Compiler's hook would throw.
'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';
import type { ColorName, ColorScheme } from '@/theme/colors';
import palettes from '@/theme/palettes.json';

// app.json bundles these fonts for the widget.
const VARIANTS = {
  display: { fontSize: 34, fontFamily: 'Inter_800ExtraBold' },
  title: { fontSize: 28, fontFamily: 'Inter_800ExtraBold' },
  label: { fontSize: 15, fontFamily: 'Inter_600SemiBold' },
  name: { fontSize: 13, fontFamily: 'Inter_600SemiBold' },
  caption: { fontSize: 12, fontFamily: 'Inter_400Regular' },
};

/** Rebuilds the palette's string, because the library's type requires the leading "#". */
export function getHexColor(scheme: ColorScheme, name: ColorName): HexColor {
  return `#${palettes[scheme][name].slice(1)}`;
}

type Props = {
  text: string;
  scheme: ColorScheme;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  maxLines?: number;
};

export function WidgetText({
  text,
  scheme,
  variant = 'caption',
  color = 'foreground',
  maxLines = 1,
}: Props): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...VARIANTS[variant], color: getHexColor(scheme, color) }}
    />
  );
}
