import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasFinishedFirstPull } from '../../redux/selectors';
import { EmptyState } from '../EmptyState/EmptyState';
import { FirstPullState } from '../FirstPullState/FirstPullState';
import { OpenTabButton } from '../OpenTabButton/OpenTabButton';
import { StackScreen } from '../StackScreen/StackScreen';

/** The screen of a project or tag that is not in the store: not pulled yet, or gone. */
export function MissingList({ kind }: { kind: 'project' | 'tag' }): ReactNode {
  const { t } = useTranslation();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  return (
    <StackScreen>
      {hasFinishedFirstPull ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t(`projects.${kind}.missingTitle`)}
          message={t(`projects.${kind}.missingMessage`)}
        >
          <OpenTabButton tabName="Projects" />
        </EmptyState>
      ) : (
        <FirstPullState />
      )}
    </StackScreen>
  );
}
