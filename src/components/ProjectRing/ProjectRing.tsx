import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectProjectDoneCount,
  selectProjectOpenCount,
} from '../../redux/selectors/projectCountSelectors';
import { ProgressRing } from '../ProgressRing/ProgressRing';

const STROKE_WIDTH = 5;

type Props = { projectId: string; size: number };

/** Shows the share of a project's tasks that are done. */
export function ProjectRing({ projectId, size }: Props): ReactNode {
  const openCount = useAppSelector(state =>
    selectProjectOpenCount(state, projectId),
  );
  const doneCount = useAppSelector(state =>
    selectProjectDoneCount(state, projectId),
  );

  return (
    <ProgressRing
      size={size}
      strokeWidth={STROKE_WIDTH}
      progress={doneCount === 0 ? 0 : doneCount / (openCount + doneCount)}
    />
  );
}
