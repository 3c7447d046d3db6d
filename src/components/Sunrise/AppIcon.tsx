import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../../theme';
import { SunriseMark } from './SunriseMark';

type Props = { size: number };

/** The icon keeps its light colours in both themes, as it does on the home screen. */
export function AppIcon({ size }: Props): ReactNode {
  const { primary, onPrimary } = LIGHT_THEME.colors;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={primary} />
        <SunriseMark trayColor={onPrimary} />
      </Svg>
    </View>
  );
}
