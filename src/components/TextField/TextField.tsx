import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ErrorText } from '../ErrorText/ErrorText';
import { Text } from '../Text/Text';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';
import { useStyles } from './TextField.styles';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  /** The accessible name. It is the placeholder while the field is empty, and a caption afterwards. */
  label: string;
  value: string;
  error?: string | null;
  /** A control inside the field's border. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  trailing,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasCaption = inputProps.value !== '';

  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {hasCaption && (
          <Text
            aria-hidden
            variant="tab"
            color="onSurfaceVariant"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.caption}
          >
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholder={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, hasCaption && styles.inputBelowCaption]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
