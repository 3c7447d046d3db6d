import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { useCopyText } from '../../hooks/useCopyText';
import { useStyles } from './CopyableValue.styles';

type Props = {
  kind: 'url' | 'token' | 'configuration';
  value: string;
  onCopy?: () => void;
};

export function CopyableValue({ kind, value, onCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  // Wrapping would destroy the indentation of the configuration, so it scrolls instead.
  const isScrollable = kind === 'configuration';
  const valueText = (
    <Text variant="code" selectable>
      {value}
    </Text>
  );

  const copyValue = async () => {
    if (await copyText(value)) {
      onCopy?.();
    }
  };

  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="captionBold" color="onSurfaceVariant">
            {t(`accounts.connect.${kind}.label`)}
          </Text>
          {!isScrollable && valueText}
        </View>
        <IconButton
          icon={Copy}
          label={t(`accounts.connect.${kind}.copy`)}
          variant="tonal"
          onPress={copyValue}
        />
      </View>
      {isScrollable && (
        <ScrollView
          horizontal
          tabIndex={0}
          style={styles.codeBlock}
          contentContainerStyle={styles.code}
        >
          {valueText}
        </ScrollView>
      )}
    </>
  );
}
