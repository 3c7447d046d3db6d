/** The button colours that each provider's sign-in guidelines prescribe. */
export const PROVIDER_COLORS = {
  apple: {
    light: { container: '#000000', outline: '#000000', content: '#FFFFFF' },
    dark: { container: '#FFFFFF', outline: '#FFFFFF', content: '#000000' },
  },
  google: {
    light: { container: '#FFFFFF', outline: '#747775', content: '#1F1F1F' },
    dark: { container: '#131314', outline: '#8E918F', content: '#E3E3E3' },
  },
} as const;
