import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colours, type Colour } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Screen readers pass over icons; the control around one carries the label. */
export const Icon = memo(function Icon({ name, size = 20, colour = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
});
