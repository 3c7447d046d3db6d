import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate } from '../../domain/calendarDate';
import type { ParsedCapture } from '../../domain/parseCapture';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Chip } from '../Chip/Chip';
import { useStyles } from './CaptureChips.styles';
import { ProjectNameChip } from './ProjectNameChip';
import { TOKEN_APPEARANCE } from './tokenAppearance';

/** More chips would push the input off a small screen while the keyboard is open. */
const MAX_TAG_CHIP_COUNT = 3;

type Props = {
  capture: Pick<ParsedCapture, 'projectName' | 'tagNames' | 'reminderAt'>;
  onDismissReminder: () => void;
};

/** What saving will set besides the title. */
export function CaptureChips({
  capture: { projectName, tagNames, reminderAt },
  onDismissReminder,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay, formatTime } = useDateFormat();
  const reminderTime =
    reminderAt &&
    t('common.dayAndTime', {
      day: formatDay(toCalendarDate(reminderAt)),
      time: formatTime(reminderAt),
    });
  const hiddenTagCount = tagNames.length - MAX_TAG_CHIP_COUNT;
  useAnnouncement(
    reminderTime && t('common.reminderAt', { time: reminderTime }),
  );

  if (!projectName && !reminderTime && tagNames.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {projectName ? <ProjectNameChip name={projectName} /> : null}
      {reminderTime ? (
        <Chip
          {...TOKEN_APPEARANCE.reminder}
          trailingIcon={X}
          label={reminderTime}
          aria-label={t('capture.removeReminder', { time: reminderTime })}
          onPress={onDismissReminder}
        />
      ) : null}
      {tagNames.slice(0, MAX_TAG_CHIP_COUNT).map(name => (
        <Chip key={name} {...TOKEN_APPEARANCE.tag} label={name} />
      ))}
      {hiddenTagCount > 0 && (
        <Chip
          {...TOKEN_APPEARANCE.tag}
          label={t('capture.moreTags', { count: hiddenTagCount })}
        />
      )}
    </View>
  );
}
