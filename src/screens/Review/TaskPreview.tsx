import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getMaxFontScale } from '../../components/Text/getMaxFontScale';
import { Text } from '../../components/Text/Text';
import { sizes, typography, type TextVariant } from '../../theme';
import { TEXT_GAP, useStyles } from './ReviewCard.styles';

const SHORT_TITLE_LENGTH = 40;
const MEDIUM_TITLE_LENGTH = 120;
/** More than a card can show. Laying out all 20,000 characters would delay the next card. */
const NOTES_PREVIEW_LENGTH = 1_500;

function getTitleVariant(title: string, windowWidth: number): TextVariant {
  if (title.length > MEDIUM_TITLE_LENGTH) {
    return 'subheading';
  }
  return title.length > SHORT_TITLE_LENGTH ||
    windowWidth < sizes.narrowBreakpoint
    ? 'heading'
    : 'title';
}

type Props = { title: string; notes: string | null };

/** Shows as many whole lines of the title, and then of the notes, as fit the card. */
export const TaskPreview = memo(function TaskPreview({
  title,
  notes,
}: Props): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [titleHeight, setTitleHeight] = useState(0);
  const titleVariant = getTitleVariant(title, window.width);

  const countLines = (variant: TextVariant, availableHeight: number) =>
    Math.floor(
      availableHeight /
        (typography[variant].lineHeight *
          Math.min(window.fontScale, getMaxFontScale(variant))),
    );
  const notesLineCount = countLines('body', height - titleHeight - TEXT_GAP);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.preview}
    >
      <View style={styles.previewTexts}>
        <Text
          role="heading"
          aria-level={2}
          variant={titleVariant}
          numberOfLines={Math.max(1, countLines(titleVariant, height))}
          onLayout={event => setTitleHeight(event.nativeEvent.layout.height)}
        >
          {title}
        </Text>
        {notes && notesLineCount > 0 ? (
          <Text color="onSurfaceVariant" numberOfLines={notesLineCount}>
            {notes.slice(0, NOTES_PREVIEW_LENGTH)}
          </Text>
        ) : null}
      </View>
    </View>
  );
});
