import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { TextInput } from '../../components/TextInput/TextInput';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import type { Task } from '../../services/generated';
import { useStyles } from './TaskDetail.styles';
import { useTaskTextDraft, type TaskTextFieldName } from './useTaskTextDraft';

const INPUT_PROPS = {
  title: {
    variant: 'heading',
    enterKeyHint: 'done',
    submitBehavior: 'blurAndSubmit',
  },
  notes: { variant: 'body' },
} as const;

type Props = { task: Task; field: TaskTextFieldName };

/** Grows with its text and saves when it loses focus. */
export function TaskTextField({ task, field }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, errorCode, setText, saveDraft, discardDraft } =
    useTaskTextDraft(task, field);
  const label = t(`review.detail.${field}`);

  return (
    <>
      <TextInput
        {...INPUT_PROPS[field]}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        onBlur={saveDraft}
        style={styles[field]}
      />
      {errorCode && (
        <View style={styles.error}>
          <ErrorText message={t(getErrorMessageKey(errorCode))} />
          <Button
            variant="text"
            size="inline"
            label={t('review.detail.discardEdit')}
            onPress={discardDraft}
          />
        </View>
      )}
    </>
  );
}
