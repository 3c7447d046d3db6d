import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { selectHasFinishedFirstPull } from '../../redux/selectors';
import { CloseButton } from '../../components/CloseButton/CloseButton';
import { ReviewFlow } from './ReviewFlow';
import { useStyles } from './ReviewScreen.styles';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);
  const [sessionKey, setSessionKey] = useState(0);

  useKeyboardShortcuts({ Escape: navigation.goBack });

  return (
    <View style={styles.screen} onAccessibilityEscape={navigation.goBack}>
      {hasFinishedFirstPull ? (
        <ReviewFlow
          key={sessionKey}
          onRestart={() => setSessionKey(sessionKey + 1)}
          onClose={navigation.goBack}
        />
      ) : (
        <View style={styles.firstPull}>
          <StackScreen
            title={t('review.card.title')}
            leading={<CloseButton onPress={navigation.goBack} />}
          >
            <FirstPullState />
          </StackScreen>
        </View>
      )}
    </View>
  );
}
