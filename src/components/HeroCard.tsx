import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Logo } from './Logo';

const RINGS = [
  { scale: 1.55, opacity: 0.4 },
  { scale: 2.45, opacity: 0.26 },
  { scale: 3.35, opacity: 0.16 },
  { scale: 4.5, opacity: 0.1 },
];

type Props = { logoSize: number; className: string; children?: ReactNode };

function getCircleStyle(diameter: number): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };
}

/** The logo within its rings. `children` are positioned absolutely on top. */
export function HeroCard({ logoSize, className, children }: Props): ReactNode {
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden rounded-[24px] border border-border bg-surface',
        className,
      )}
    >
      <View
        className="absolute right-0 top-0 rounded-bl-full bg-primary/15"
        style={{ width: logoSize * 1.5, height: logoSize * 1.5 }}
      />
      <View
        className="absolute bottom-0 left-0 rounded-tr-full bg-pro/15"
        style={{ width: logoSize * 1.15, height: logoSize * 1.15 }}
      />
      {RINGS.map(({ scale, opacity }) => (
        <View
          key={scale}
          className="border border-primary"
          style={[getCircleStyle(logoSize * scale), { opacity }]}
        />
      ))}
      <View>
        <Logo size={logoSize} />
      </View>
      {children}
    </View>
  );
}
