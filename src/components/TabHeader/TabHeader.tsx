import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { OfflinePill } from '../OfflinePill/OfflinePill';
import { Text } from '../Text/Text';
import { Collapsible } from './Collapsible';
import { useStyles } from './TabHeader.styles';

type Props = {
  title: string;
  /** The line above the title. */
  eyebrow: string;
  isTinted?: boolean;
  /** On a wide screen, spans the window instead of the content column. */
  isFullWidth?: boolean;
  /** From `useHeaderScroll`; hides the eyebrow and `children` on a phone. */
  isCollapsed?: SharedValue<boolean>;
  /** A summary, laid out as a row: below the title on a phone, beside it on a wide screen. */
  children?: ReactNode;
};

export function TabHeader({
  title,
  eyebrow,
  isTinted = false,
  isFullWidth = false,
  isCollapsed,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const isWide = useIsWide();
  const isNarrow = useWindowDimensions().width < sizes.narrowBreakpoint;

  const titles = (
    <View style={styles.titles}>
      <Collapsible isCollapsed={isWide ? undefined : isCollapsed}>
        <Text
          variant="eyebrow"
          color={isTinted ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        >
          {eyebrow}
        </Text>
      </Collapsible>
      <Text
        role="heading"
        aria-level={1}
        variant={isNarrow ? 'heading' : 'title'}
        color={isTinted ? 'onPrimaryContainer' : 'onSurface'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {title}
      </Text>
    </View>
  );

  if (isWide) {
    return (
      <View
        style={[
          styles.wideColumn,
          isFullWidth && styles.fullWidth,
          { paddingTop: insets.top },
        ]}
      >
        <View style={[styles.wideCard, isTinted && styles.wideTinted]}>
          {titles}
          <View style={styles.wideSummary}>{children}</View>
        </View>
        <OfflinePill />
      </View>
    );
  }

  return (
    <View>
      <View
        style={[
          styles.header,
          isTinted && styles.tinted,
          { paddingTop: insets.top },
        ]}
      >
        <View style={styles.titleRow}>
          {titles}
          <IconButton
            icon={Search}
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        {children ? (
          <Collapsible isCollapsed={isCollapsed}>
            <View style={styles.summary}>{children}</View>
          </Collapsible>
        ) : null}
      </View>
      <OfflinePill />
    </View>
  );
}
