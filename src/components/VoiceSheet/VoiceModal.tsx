import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { useModalQueue } from '../Sheet/ModalQueue';
import { useCloseOnBlur } from '../Sheet/useCloseOnBlur';
import { VoiceSheet, type VoiceSheetProps } from './VoiceSheet';
import { useStyles } from './VoiceSheet.styles';

/** Presents `VoiceSheet`. Calls `onEdit` once the modal is gone, when an input can take focus. */
export function VoiceModal(props: VoiceSheetProps): ReactNode {
  const { isOpen, onClose, onEdit } = props;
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
        {...props}
        onEdit={() => {
          isEditRequested.current = true;
          onClose();
        }}
      />
    </Modal>
  );
}
