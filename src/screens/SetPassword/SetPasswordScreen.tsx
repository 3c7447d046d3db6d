import type { ReactNode } from 'react';
import { SetPasswordForm } from '../../components/SetPasswordForm/SetPasswordForm';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { SignedOutScreenProps } from '../../navigation/signedOutRoutes';
import { startSession } from '../../redux/thunks';

export function SetPasswordScreen({
  route,
}: SignedOutScreenProps<'SetPassword'>): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <SetPasswordForm
      initialDelivery={route.params}
      onSaved={session => dispatch(startSession(session))}
    />
  );
}
