import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

const SECTOR_COUNT = 24;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;

function formatRimPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${2 * Math.sin(radians)},${-2 * Math.cos(radians)}`;
}

interface HueWheelProps {
  size: number;
}

/** A square of hue sectors, which its parent clips to a circle. */
export function HueWheel({ size }: HueWheelProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2">
      {Array.from({ length: SECTOR_COUNT }, (_, index) => {
        const degrees = index * SECTOR_DEGREES;
        // Sectors overlap by two degrees, which hides the seams between them.
        return (
          <Polygon
            key={index}
            points={`0,0 ${formatRimPoint(degrees)} ${formatRimPoint(degrees + SECTOR_DEGREES + 2)}`}
            fill={`hsl(${degrees}, 85%, 58%)`}
          />
        );
      })}
    </Svg>
  );
}
