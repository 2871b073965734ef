import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';

const GLOWS = [
  { cx: '92%', cy: '2%', r: '60%', strength: 0.46 },
  { cx: '4%', cy: '78%', r: '55%', strength: 0.28 },
];

export const Glow = memo(function Glow(): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        {GLOWS.map(({ strength, ...shape }, index) => (
          <RadialGradient key={index} id={`${id}${index}`} fx={shape.cx} fy={shape.cy} {...shape}>
            <Stop offset="0" stopColor={colors.glow} stopOpacity={strength} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map((_glow, index) => (
        <Rect key={index} width="100%" height="100%" fill={`url(#${id}${index})`} />
      ))}
    </Svg>
  );
});
