import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { Text } from '../../components/Text/Text';
import { sizes } from '../../theme';

const STROKE_WIDTH = 5;
/** A longer fraction does not fit inside the ring. */
const MAX_FRACTION_LENGTH = 5;

type Props = { doneCount: number; totalCount: number };

export function TodayProgress({ doneCount, totalCount }: Props): ReactNode {
  const { t } = useTranslation();
  const fraction = `${doneCount}/${totalCount}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('review.today.progress', {
        done: doneCount,
        total: totalCount,
      })}
    >
      <ProgressRing
        progress={doneCount / totalCount}
        size={sizes.control}
        strokeWidth={STROKE_WIDTH}
        trackColor="surface"
      >
        {doneCount === totalCount ? (
          <Icon icon={Check} color="onPrimaryContainer" strokeWidth={3} />
        ) : (
          <Text
            variant="captionBold"
            color="onPrimaryContainer"
            allowFontScaling={false}
          >
            {fraction.length <= MAX_FRACTION_LENGTH ? fraction : doneCount}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}
