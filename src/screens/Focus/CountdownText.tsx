import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text/Text';
import type { FocusTimer } from '../../domain/focusTimer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatCountdown, formatPhase } from '../../i18n/formatFocus';
import { useStyles } from './Countdown.styles';

const DIGITS_TO_DIAL_RATIO = 0.235;
const LABEL_WIDTH_TO_DIAL_RATIO = 0.68;
const DIGITS_LINE_HEIGHT = 1.15;
/** The ring does not grow with the text size. */
const MAX_LABEL_FONT_SCALE = 1.4;

function useStatusText({ status, phase, endMs }: FocusTimer): string {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  if (endMs !== null) {
    return t('focus.status.running', { time: formatTime(endMs) });
  }
  if (status === 'idle' || status === 'paused') {
    return t(`focus.status.${status}`);
  }
  return phase === 'focus'
    ? t('focus.status.blockWaiting')
    : t('focus.status.breakWaiting');
}

type Props = { timer: FocusTimer; dialSize: number };

export function CountdownText({ timer, dialSize }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusText = useStatusText(timer);
  const fontSize = Math.round(dialSize * DIGITS_TO_DIAL_RATIO);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && timer.status === 'waiting' ? statusText : null);

  const renderLabel = (text: string) => (
    <Text
      variant="eyebrow"
      color="onSurfaceVariant"
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={{ maxWidth: dialSize * LABEL_WIDTH_TO_DIAL_RATIO }}
    >
      {text}
    </Text>
  );

  return (
    <>
      {renderLabel(formatPhase(t, timer.phase, timer.completedFocusCount + 1))}
      <View
        accessible
        role="timer"
        // A screen reader would read the digits as a time of day, and again each second.
        aria-label={t('focus.minutesLeft', {
          count: Math.ceil(timer.remainingSec / 60),
        })}
      >
        <Text
          aria-hidden
          variant="display"
          allowFontScaling={false}
          style={[
            styles.digits,
            { fontSize, lineHeight: fontSize * DIGITS_LINE_HEIGHT },
          ]}
        >
          {formatCountdown(timer.remainingSec)}
        </Text>
      </View>
      {renderLabel(statusText)}
    </>
  );
}
