import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3_000;
const ACTION_DURATION_MS = 6_000;

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Replaces the current toast. A sheet covers toasts, so it shows its own errors with `ErrorText`. */
export function showToast(content: ToastContent): void {
  Toast.show({
    visibilityTime:
      content.action || content.isError
        ? ACTION_DURATION_MS
        : MESSAGE_DURATION_MS,
    props: content,
  });
}

export function hideToast(): void {
  Toast.hide();
}
