import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme';
import { useStyles } from './ProgressRing.styles';

type Props = {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Centred inside the ring. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'accent',
  trackColor = 'outlineVariant',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
