import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { KeyCap } from '../../components/KeyCap/KeyCap';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';

const SECTIONS = [
  {
    name: 'lists',
    shortcuts: [
      ['N', 'capture'],
      ['/', 'search'],
      ['R', 'startReview'],
      ['1 – 5', 'switchList'],
    ],
  },
  {
    name: 'review',
    shortcuts: [
      ['T', 'today'],
      ['L', 'later'],
      ['H', 'handOff'],
      ['D', 'drop'],
      ['U', 'undo'],
    ],
  },
] as const;

type Props = { isVisible: boolean; onClose: () => void };

export function ShortcutsSheet(props: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={t('common.shortcuts.title')} {...props}>
      {SECTIONS.map(({ name, shortcuts }) => (
        <Group key={name} title={t(`common.shortcuts.${name}`)}>
          {shortcuts.map(([key, action]) => (
            <Row
              key={key}
              title={t(`common.shortcuts.${action}`)}
              trailing={<KeyCap keyName={key} />}
            />
          ))}
        </Group>
      ))}
    </Sheet>
  );
}
