import type { ReactNode } from 'react';
import {
  Text as Span,
  Platform,
  ScrollView,
  type TextStyle,
} from 'react-native';
import type { CaptureToken } from '../../domain/parseCapture';
import { TONES, useTheme } from '../../theme';
import { TOKEN_APPEARANCE } from '../CaptureChips/tokenAppearance';
import { Text } from '../Text/Text';
import { TextInput, type TextInputProps } from '../TextInput/TextInput';
import { useStyles } from './HighlightedInput.styles';

type Props = TextInputProps & { value: string; tokens: CaptureToken[] };

function useTokenSpans(
  text: string,
  tokens: CaptureToken[],
  tokenStyle: TextStyle,
): ReactNode[] {
  const { colors } = useTheme();
  const spans = tokens.flatMap(({ kind, start, end }, index) => {
    const { container, content } = TONES[TOKEN_APPEARANCE[kind].tone];
    return [
      text.slice(tokens[index - 1]?.end, start),
      <Span
        key={index}
        style={[
          tokenStyle,
          { color: colors[content], backgroundColor: colors[container] },
        ]}
      >
        {text.slice(start, end)}
      </Span>,
    ];
  });
  return [...spans, text.slice(tokens.at(-1)?.end)];
}

/** A phone's input takes styled spans as children, in place of `value`. */
function PhoneInput({ value, tokens, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const spans = useTokenSpans(value, tokens, styles.boldToken);

  return (
    <TextInput multiline style={[styles.text, styles.viewport]} {...inputProps}>
      <Text>{spans}</Text>
    </TextInput>
  );
}

/**
 * A textarea can neither style its text nor grow with it, so it lies over a styled copy
 * that sets the height. Tokens keep their weight there, or the two would wrap differently.
 */
function BrowserInput({ value, tokens, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const spans = useTokenSpans(value, tokens, styles.roundedToken);
  const hasTokens = tokens.length > 0;
  // An empty last line has no height without a character in it.
  const isLastLineEmpty = value === '' || value.endsWith('\n');

  return (
    <ScrollView style={[styles.viewport, styles.anchoredToEnd]}>
      <Text aria-hidden style={[styles.text, !hasTokens && styles.hidden]}>
        {value === '' ? inputProps.placeholder : spans}
        {isLastLineEmpty ? ' ' : null}
      </Text>
      <TextInput
        multiline
        value={value}
        style={[styles.text, styles.overlay, hasTokens && styles.transparent]}
        {...inputProps}
      />
    </ScrollView>
  );
}

/** An input that grows with its text and colours the ranges in `tokens`. */
export const HighlightedInput =
  Platform.OS === 'web' ? BrowserInput : PhoneInput;
