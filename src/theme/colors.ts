export const LIGHT_COLORS = {
  background: '#F6F9F6',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF2EE',
  onSurface: '#101B16',
  onSurfaceVariant: '#5A6A62',
  inverseSurface: '#101B16',
  onInverseSurface: '#FFFFFF',
  outline: '#84948B',
  outlineVariant: '#DFE7E1',
  accent: '#10B981',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D7F5E6',
  onPrimaryContainer: '#065F46',
  warningContainer: '#FEF0C7',
  onWarningContainer: '#8A4B08',
  infoContainer: '#E3EDFD',
  onInfoContainer: '#1E4FB5',
  errorContainer: '#FDEAEA',
  error: '#C52828',
  onError: '#FFFFFF',
  sun: '#FBBF24',
  scrim: '#06100B',
  hoverTint: 'rgba(6, 95, 70, 0.07)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B110D',
  surface: '#16211B',
  surfaceVariant: '#202E26',
  onSurface: '#F3F7F4',
  onSurfaceVariant: '#9CADA3',
  inverseSurface: '#F3F7F4',
  onInverseSurface: '#101B16',
  outline: '#6B8075',
  outlineVariant: '#27382F',
  accent: '#34D399',
  primary: '#34D399',
  onPrimary: '#06231A',
  primaryContainer: '#0E3527',
  onPrimaryContainer: '#A7F3D0',
  warningContainer: '#3A2B0C',
  onWarningContainer: '#FCD34D',
  infoContainer: '#172A47',
  onInfoContainer: '#A9C7FB',
  errorContainer: '#3A1A1A',
  error: '#F98B8B',
  onError: '#2A0B0B',
  sun: '#FBBF24',
  scrim: '#000000',
  hoverTint: 'rgba(167, 243, 208, 0.08)',
};

export type Tone = 'neutral' | 'primary' | 'warning' | 'info' | 'error';

/** Each pair has a text contrast of at least 4.5:1 in both colour schemes. */
export const TONES: Record<Tone, { container: ColorName; content: ColorName }> =
  {
    neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
    primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
    warning: { container: 'warningContainer', content: 'onWarningContainer' },
    info: { container: 'infoContainer', content: 'onInfoContainer' },
    error: { container: 'errorContainer', content: 'error' },
  };
