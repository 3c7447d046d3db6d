import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { useStyles } from './SyncProblemGroup.styles';

type Props = {
  errorCode: string;
  /** The text of all edits that failed with `errorCode`. */
  text: string;
};

export function SyncProblemGroup({ errorCode, text }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Notice
        icon={errorCode === 'storageFailed' ? HardDrive : CloudAlert}
        message={t(getErrorMessageKey(errorCode))}
      />
      {text !== '' && (
        <View style={styles.card}>
          <Text selectable>{text}</Text>
        </View>
      )}
    </>
  );
}
