import Calendar from 'lucide-react-native/icons/calendar';
import CircleX from 'lucide-react-native/icons/circle-x';
import Sun from 'lucide-react-native/icons/sun';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Text } from '../../components/Text/Text';
import { ChoiceTile } from './ChoiceTile';
import { useStyles } from './ReviewChoices.styles';
import { ShortcutHint } from './ShortcutHint';

type Props = {
  onToday: () => void;
  onLater: () => void;
  /** Undefined disables Hand off. */
  onHandOff: (() => void) | undefined;
  onDrop: () => void;
};

export function ReviewChoices({
  onToday,
  onLater,
  onHandOff,
  onDrop,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canHandOff = onHandOff !== undefined;

  return (
    <View style={styles.choices}>
      {/* Always laid out, so that the card keeps its height from one task to the next. */}
      <Text
        aria-hidden={canHandOff}
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        style={canHandOff && styles.transparent}
      >
        {t('review.card.handOffUnavailable')}
      </Text>
      <View style={styles.row}>
        <ChoiceTile
          icon={Calendar}
          label={t('review.card.later')}
          shortcutKey="L"
          onPress={onLater}
        />
        <ChoiceTile
          icon={UserRoundPlus}
          label={t('review.card.handOff')}
          shortcutKey="H"
          onPress={onHandOff}
        />
        <ChoiceTile
          icon={CircleX}
          color="error"
          label={t('review.card.drop')}
          shortcutKey="D"
          onPress={onDrop}
        />
      </View>
      <View>
        <Button
          icon={Sun}
          size="large"
          label={t('common.today')}
          onPress={onToday}
        />
        <ShortcutHint keyName="T" />
      </View>
    </View>
  );
}
