import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { WAVE_MARK } from '../waveMarkShapes';

/** The Evenweek mark, which is also Nora's avatar. */
export function WaveMark({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  const { skyColors, sun, waves } = WAVE_MARK;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="0.7">
            <Stop offset="0" stopColor={skyColors.start} />
            <Stop offset="1" stopColor={skyColors.end} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Circle {...sun} />
        {waves.map((wave) => (
          <Path key={wave.fill} {...wave} />
        ))}
      </Svg>
    </View>
  );
}
