import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const RAYS_PATH = 'M48 19v7M25.4 28.4l5 5M70.6 28.4l-5 5';
const TRAY_PATH =
  'M21 53h12.5a4 4 0 0 1 3.5 2.1l1.8 3.3a4 4 0 0 0 3.5 2.1h11.4a4 4 0 0 0 3.5-2.1l1.8-3.3a4 4 0 0 1 3.5-2.1H75a3 3 0 0 1 3 3v11a10 10 0 0 1-10 10H28a10 10 0 0 1-10-10V56a3 3 0 0 1 3-3z';

type Props = { trayColor: string };

/** The sun and tray of `src/assets/icon.svg`, in its 96 × 96 coordinate system. */
export function SunriseMark({ trayColor }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <>
      <Circle cx={48} cy={51} r={16} fill={colors.sun} />
      <Path
        d={RAYS_PATH}
        stroke={colors.sun}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path d={TRAY_PATH} fill={trayColor} />
    </>
  );
}
