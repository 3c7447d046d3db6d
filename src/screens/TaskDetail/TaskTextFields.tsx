import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from '../../components/TextInput/TextInput';
import type { Task } from '../../services/generated';
import { useStyles } from './TaskDetail.styles';
import { useTaskTextInput } from './useTaskTextInput';

const LONG_TITLE_LENGTH = 120;
const GROWING_INPUT_PROPS = {
  multiline: true,
  scrollEnabled: false,
  textAlignVertical: 'top',
} as const;

export function TaskTextFields({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleProps = useTaskTextInput(task, 'title');
  const notesProps = useTaskTextInput(task, 'notes');

  return (
    <View style={styles.fields}>
      <TextInput
        {...GROWING_INPUT_PROPS}
        {...titleProps}
        variant={
          titleProps.value.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'
        }
        aria-label={t('review.detail.title')}
        placeholder={t('review.detail.title')}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        style={styles.title}
      />
      <TextInput
        {...GROWING_INPUT_PROPS}
        {...notesProps}
        aria-label={t('review.detail.notes')}
        placeholder={t('review.detail.notesPlaceholder')}
        style={styles.notes}
      />
    </View>
  );
}
