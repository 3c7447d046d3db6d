import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Checkbox.styles';

type Props = { label: string; isChecked: boolean; onPress: () => void };

/** A round checkbox centred in a 44 pt touch target. */
export function Checkbox({ label, isChecked, onPress }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, isChecked && styles.checked]}>
        {isChecked && (
          <Icon
            icon={Check}
            color="onPrimary"
            size={sizes.iconMedium}
            strokeWidth={3}
          />
        )}
      </View>
    </Touchable>
  );
}
