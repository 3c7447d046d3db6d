import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSyncProblems } from '../../redux/selectors';
import {
  problemsRemoved,
  type SyncProblem,
} from '../../redux/slices/syncSlice';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { CopyTextButton } from './CopyTextButton';
import { SyncProblemGroup } from './SyncProblemGroup';

function joinTexts(problems: SyncProblem[]): string {
  const texts = new Set(problems.map(problem => problem.text).filter(Boolean));
  return [...texts].join('\n\n');
}

/** Shows rejected edits and storage failures with the user's text. */
export function SyncProblemSheet(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problems = useAppSelector(selectSyncProblems);
  // Closing only hides the sheet, so an accidental tap on the backdrop discards no text.
  const [hiddenIds, setHiddenIds] = useState<ReadonlySet<string>>(new Set());

  const problemIds = problems.map(problem => problem.id);
  const errorCodes = new Set(problems.map(problem => problem.errorCode));
  const allText = joinTexts(problems);

  return (
    <Sheet
      isVisible={problemIds.some(id => !hiddenIds.has(id))}
      title={t('errors.syncProblemTitle')}
      onClose={() => setHiddenIds(new Set(problemIds))}
      footer={
        <>
          {allText !== '' && <CopyTextButton key={allText} text={allText} />}
          <Button
            label={t('common.dismiss')}
            variant="secondary"
            onPress={() => dispatch(problemsRemoved(problemIds))}
          />
        </>
      }
    >
      {[...errorCodes].map(errorCode => (
        <SyncProblemGroup
          key={errorCode}
          errorCode={errorCode}
          text={joinTexts(
            problems.filter(problem => problem.errorCode === errorCode),
          )}
        />
      ))}
    </Sheet>
  );
}
