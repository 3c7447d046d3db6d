import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile/IconTile';
import { Touchable } from '../../components/Touchable/Touchable';
import type { SwipeAction } from './SwipeActionButton';
import { useStyles } from './TodayScreen.styles';

type Props = { actions: readonly SwipeAction[] };

/** A row's swipe actions, as buttons for a mouse or keyboard. */
export function HoverActions({ actions }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return actions.map(({ name, icon, tone, onPress }) => (
    <Touchable
      key={name}
      aria-label={t(`review.today.${name}`)}
      onPress={onPress}
      style={styles.hoverAction}
    >
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  ));
}
