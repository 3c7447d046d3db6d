import type { ReactNode } from 'react';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<void>;
};

type Props = { confirmation: Confirmation | null; onClose: () => void };

/** Confirms and runs an online-only action. It stays open until the action succeeds or shows its error. */
export function OnlineConfirmSheet({
  confirmation,
  onClose,
}: Props): ReactNode {
  const { isPending, error, runAction, clearError } = useOnlineAction();

  const confirmAction = () =>
    runAction(async () => {
      await confirmation?.action();
      onClose();
    });

  const closeSheet = () => {
    if (!isPending) {
      clearError();
      onClose();
    }
  };

  return (
    <ConfirmSheet
      isVisible={confirmation !== null}
      title={confirmation?.title ?? ''}
      message={confirmation?.message ?? ''}
      confirmLabel={confirmation?.confirmLabel ?? ''}
      isLoading={isPending}
      error={error}
      onConfirm={confirmAction}
      onClose={closeSheet}
    />
  );
}
