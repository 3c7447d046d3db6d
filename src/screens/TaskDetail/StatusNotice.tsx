import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice/Notice';
import { usePastTimeFormat } from '../../hooks/usePastTimeFormat';
import type { Task } from '../../services/generated';

/** Renders nothing for an open task. */
export function StatusNotice({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const formatPastTime = usePastTimeFormat();

  if (task.status === 'dropped') {
    return (
      <Notice
        icon={CircleX}
        title={t('review.detail.droppedTitle')}
        message={t('review.detail.droppedMessage')}
      />
    );
  }
  return (
    task.completedAt !== null && (
      <Notice
        icon={CircleCheck}
        tone="primary"
        message={t('review.detail.doneAt', {
          time: formatPastTime(task.completedAt),
        })}
      />
    )
  );
}
