import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { normalizeTaskText } from '../../domain/normalizeText';
import { validateTaskText } from '../../domain/validation';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { useStyles } from './TaskDetail.styles';
import { useTaskTextDraft, type TaskTextFieldName } from './useTaskTextDraft';

type Props = { taskId: string; field: TaskTextFieldName };

/** Says why a draft cannot be saved. It belongs in the footer: over-long text fills the screen. */
export function DraftError({ taskId, field }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draft, setDraft } = useTaskTextDraft(taskId, field);
  const errorCode =
    draft !== null &&
    validateTaskText(normalizeTaskText({ [field]: draft.text }));

  if (!errorCode) {
    return null;
  }
  return (
    <View style={styles.error}>
      <View style={styles.errorText}>
        <ErrorText
          message={
            errorCode === 'titleRequired'
              ? t('review.detail.titleRequired')
              : t(getErrorMessageKey(errorCode))
          }
        />
      </View>
      <Button
        variant="plain"
        size="inline"
        label={t('review.detail.discardEdit')}
        onPress={() => setDraft(null)}
      />
    </View>
  );
}
