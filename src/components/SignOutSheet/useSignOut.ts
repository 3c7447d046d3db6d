import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRuntime } from '../../hooks/useRuntime';
import { signOut } from '../../redux/thunks';

/** Returns a function that signs out. `returnPath` is the link to open after the next sign-in. */
export function useSignOut(returnPath?: string): () => void {
  const dispatch = useAppDispatch();
  const { links, services } = useRuntime();

  return () => {
    if (returnPath) {
      links.deferPath(returnPath);
    }
    dispatch(signOut()).catch(error =>
      services.logError('Signing out failed', error),
    );
  };
}
