import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import type { CaptureTarget } from '../../hooks/useCapture';
import { durationsMs } from '../../theme';
import { useModalQueue } from '../Sheet/ModalQueue';
import { useCloseOnBlur } from '../Sheet/useCloseOnBlur';
import { VoiceSheet } from './VoiceSheet';
import { useStyles } from './VoiceSheet.styles';

type Props = {
  isOpen: boolean;
  /** The draft that holds the transcript until Save or Cancel. */
  draftKey: string;
  target: CaptureTarget;
  onClose: () => void;
  onSaved?: () => void;
  /** The user prefers typing. Called once the sheet is gone, when an input can take focus. */
  onEdit: () => void;
};

export function VoiceModal({
  isOpen,
  draftKey,
  target,
  onClose,
  onSaved,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { isFirst, dequeue } = useModalQueue(isOpen);
  const isEditRequested = useRef(false);
  useCloseOnBlur(isOpen, onClose);

  const handleHidden = () => {
    dequeue();
    if (isEditRequested.current) {
      isEditRequested.current = false;
      onEdit();
    }
  };

  if (!isFirst) {
    return null;
  }
  return (
    <Modal
      isVisible={isOpen}
      aria-label={t('capture.voice.title')}
      hasBackdrop={false}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationsMs.long}
      animationOutTiming={durationsMs.medium}
      onBackButtonPress={onClose}
      onModalWillShow={() => Keyboard.dismiss()}
      onModalHide={handleHidden}
      style={styles.modal}
    >
      <VoiceSheet
        isOpen={isOpen}
        draftKey={draftKey}
        target={target}
        onClose={onClose}
        onSaved={onSaved}
        onEdit={() => {
          isEditRequested.current = true;
          onClose();
        }}
      />
    </Modal>
  );
}
