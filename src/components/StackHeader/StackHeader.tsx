import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './StackHeader.styles';

export type StackHeaderProps = {
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function StackHeader({
  title,
  leading,
  trailing,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.buttons}>
        {leading ?? (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          aria-level={1}
          variant="subheading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.buttons}>{trailing}</View>
    </View>
  );
}
