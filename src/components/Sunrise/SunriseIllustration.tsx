import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../theme';
import { SunriseMark } from './SunriseMark';

const ASPECT_RATIO = 100 / 66;
const WIDTH = 200;
const SHORT_WINDOW_WIDTH = 140;

export function SunriseIllustration(): ReactNode {
  const { colors } = useTheme();
  const width = useIsShort() ? SHORT_WINDOW_WIDTH : WIDTH;

  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="-2 11 100 66">
        <Path
          d="M-2 61a50 50 0 0 1 100 0z"
          fill={colors.sun}
          fillOpacity={0.12}
        />
        <Path
          d="M11 61a37 37 0 0 1 74 0z"
          fill={colors.sun}
          fillOpacity={0.14}
        />
        <SunriseMark trayColor={colors.primary} />
      </Svg>
    </View>
  );
}
