import { buildSparklinePaths } from '@/components/charts/chartPaths';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export type WidgetSize = { width: number; height: number };

export function buildSparklineSvg(
  values: number[],
  { width, height }: WidgetSize,
  color: string,
): string {
  const { linePath, areaPath } = buildSparklinePaths(values, width, height);
  return `<svg xmlns="${SVG_NAMESPACE}" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="fill" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${color}" stop-opacity="0.3"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0.02"/>
      </linearGradient>
    </defs>
    <path d="${areaPath}" fill="url(#fill)"/>
    <path d="${linePath}" fill="none" stroke="${color}" stroke-width="1.75"/>
  </svg>`;
}

export function buildIconSvg(path: string, color: string): string {
  return `<svg xmlns="${SVG_NAMESPACE}" width="24" height="24" viewBox="0 0 24 24">
    <path d="${path}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}
