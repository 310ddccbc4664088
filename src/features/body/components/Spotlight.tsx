import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { colours } from '@/lib/theme';

/** A pool of light behind the figure and the disc on which it turns. It fills the figure's box. */
export function Spotlight() {
  return (
    <Svg aria-hidden viewBox="0 0 300 700" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="spotlight">
          <Stop offset={0} stopColor={colours.stage} />
          <Stop offset={0.55} stopColor={colours.stage} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colours.stage} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={150} cy={330} rx={150} ry={330} fill="url(#spotlight)" />
      <Ellipse cx={150} cy={674} rx={112} ry={24} fill={colours.surface} stroke={colours.line} strokeWidth={1.5} />
    </Svg>
  );
}
