import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Row.styles';

export type RowProps = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Colours the icon tile; `error` also colours the title. */
  tone?: Tone;
  /** Drawn in place of the icon tile. */
  leading?: ReactNode;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
};

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  ...touchableProps
}: RowProps): ReactNode {
  const styles = useStyles();
  const isPressable = Boolean(touchableProps.onPress);

  const children = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={subtitle ? styles.titlesWithSubtitle : styles.titles}>
          <Text
            variant="item"
            color={tone === 'error' ? 'error' : 'onSurface'}
            numberOfLines={3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant="value"
            color="onSurfaceVariant"
            numberOfLines={2}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {(hasChevron ?? isPressable) && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="onSurfaceVariant" />
        </View>
      )}
    </>
  );

  return isPressable ? (
    <Touchable style={styles.row} {...touchableProps}>
      {children}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={styles.row}>
      {children}
    </View>
  );
}
