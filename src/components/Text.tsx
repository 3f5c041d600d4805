import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

const WEIGHT_CLASSES = {
  normal: 'font-normal',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
  mono: 'font-mono',
};

const VARIANTS = {
  display: { className: 'text-display', weight: 'extrabold', maxScale: 1.3 },
  title: { className: 'text-title', weight: 'extrabold', maxScale: 1.4 },
  subtitle: { className: 'text-subtitle', weight: 'bold', maxScale: 1.6 },
  heading: { className: 'text-heading', weight: 'bold', maxScale: 1.7 },
  label: { className: 'text-label', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-body', weight: 'normal', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'normal', maxScale: 2 },
  mono: { className: 'text-caption', weight: 'mono', maxScale: 2 },
  small: { className: 'text-small', weight: 'semibold', maxScale: 2 },
  section: { className: 'text-section uppercase', weight: 'bold', maxScale: 2 },
} as const;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  pro: 'text-pro',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

/** The colours that are readable as text. */
export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** For numbers that change. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular,
  className,
  style,
  ...props
}: Props): ReactNode {
  const definition = VARIANTS[variant];
  const fontWeight = weight ?? definition.weight;
  return (
    <NativeText
      maxFontSizeMultiplier={definition.maxScale}
      className={clsx(
        definition.className,
        WEIGHT_CLASSES[fontWeight],
        COLOR_CLASSES[color],
        className,
      )}
      // NativeWind appends its classes to a style array in place, which React Compiler then reuses.
      style={StyleSheet.flatten([
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ])}
      {...props}
    />
  );
}
