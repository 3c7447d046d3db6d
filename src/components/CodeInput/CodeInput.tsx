import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyCodeInput, CODE_LENGTH } from '../../domain/signInCode';
import { ErrorText } from '../ErrorText/ErrorText';
import { Text } from '../Text/Text';
import { TextInput } from '../TextInput/TextInput';
import { useStyles } from './CodeInput.styles';

type Props = {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
};

/** One invisible input covers the cells, so autofill, paste and screen readers see a single field. */
export function CodeInput({
  code,
  error,
  onChange,
  onComplete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const changeText = (text: string) => {
    const nextCode = applyCodeInput(code, text);
    if (nextCode === code) {
      return;
    }
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      onComplete(nextCode);
    }
  };

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <Text variant="heading">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('accounts.code.label')}
          value={code}
          selection={{ start: code.length, end: code.length }}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}
