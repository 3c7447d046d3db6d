import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './VoiceSheet.styles';

type Props = {
  text: string;
  placeholder: string;
  /** Dims the last word, which the recogniser may still revise. */
  isPartial: boolean;
  children: ReactNode;
};

export function Transcript({
  text,
  placeholder,
  isPartial,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const stableLength = isPartial ? text.lastIndexOf(' ') + 1 : text.length;

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.body}
      contentContainerStyle={styles.transcript}
    >
      <Text variant="title" style={styles.transcriptText}>
        {text.slice(0, stableLength)}
        <Text
          variant="title"
          color="onSurfaceVariant"
          style={styles.transcriptText}
        >
          {text === '' ? placeholder : text.slice(stableLength)}
        </Text>
      </Text>
      {children}
    </ScrollView>
  );
}
