import type { LucideIconData, LucideIconNode } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';
import { toWidgetColor } from './toWidgetColor';

const SVG_ATTRIBUTES =
  'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="currentColor" ' +
  'stroke-width="2" stroke-linecap="round" stroke-linejoin="round"';

interface WidgetIconProps {
  icon: LucideIconData;
  color: string;
  size: number;
}

function formatShape([tagName, attributes]: LucideIconNode): string {
  const attributeTexts = Object.entries(attributes)
    .filter(([name]) => name !== 'key')
    .map(([name, value]) => `${name}="${String(value)}"`);
  return `<${tagName} ${attributeTexts.join(' ')}/>`;
}

export function WidgetIcon({ icon, color, size }: WidgetIconProps): ReactElement {
  const shapes = icon.node.map(formatShape).join('');
  return (
    <SvgWidget
      svg={`<svg ${SVG_ATTRIBUTES} color="${toWidgetColor(color)}">${shapes}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}
