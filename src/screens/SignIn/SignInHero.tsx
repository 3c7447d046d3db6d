import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppIcon } from '../../components/Sunrise/AppIcon';
import { Text } from '../../components/Text/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useStyles } from './SignInScreen.styles';

const ICON_TO_WINDOW_HEIGHT_RATIO = 0.105;

/** Sits above the sign-in form on a phone, and beside every signed-out screen in a wide window. */
export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useScreenInsets();
  const { height } = useWindowDimensions();

  return (
    <View
      style={[
        styles.hero,
        isWide && styles.wideHero,
        { paddingTop: insets.top },
      ]}
    >
      <AppIcon size={Math.round(height * ICON_TO_WINDOW_HEIGHT_RATIO)} />
      <Text
        role="heading"
        aria-level={1}
        variant="display"
        color="onPrimaryContainer"
        style={styles.appName}
      >
        {t('common.appName')}
      </Text>
      <Text color="onPrimaryContainer" align="center">
        {t('accounts.signIn.tagline')}
      </Text>
    </View>
  );
}
