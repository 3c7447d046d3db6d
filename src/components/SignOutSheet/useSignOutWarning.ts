import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingMutation } from '../../domain/mutation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectPendingMutations,
  selectRejections,
} from '../../redux/selectors';

/** The app writes these user fields by itself, and again after the next sign-in. */
const DEVICE_FIELDS = ['locale', 'timezone'];

function isUserEdit({ type, fields }: PendingMutation): boolean {
  return (
    type !== 'user.update' ||
    Object.keys(fields).some(field => !DEVICE_FIELDS.includes(field))
  );
}

/** Describes the edits or text that signing out would erase. Null when there are none. */
export function useSignOutWarning(): string | null {
  const { t } = useTranslation();
  const { drafts } = useRuntime();
  const unsentCount = useAppSelector(selectPendingMutations).filter(
    isUserEdit,
  ).length;
  const hasRejectedText = useAppSelector(selectRejections).some(
    ({ text }) => text,
  );
  const hasDraft = useSyncExternalStore(drafts.subscribe, () =>
    drafts.hasText(),
  );

  const warnings: string[] = [];
  if (unsentCount > 0) {
    warnings.push(t('accounts.signOut.unsent', { count: unsentCount }));
  }
  if (hasRejectedText || hasDraft) {
    warnings.push(t('accounts.signOut.unsavedText'));
  }
  return warnings.length > 0 ? warnings.join('\n\n') : null;
}
