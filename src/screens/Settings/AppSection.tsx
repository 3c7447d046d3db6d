import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { OptionRow } from '../../components/OptionRow/OptionRow';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAppearance } from '../../redux/selectors';
import { setAppearance } from '../../redux/thunks';

const APPEARANCE_OPTIONS = [
  { value: 'automatic', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const [isSheetVisible, setSheetVisible] = useState(false);

  return (
    <>
      <Group title={t('accounts.app.title')}>
        <Row
          icon={Palette}
          title={t('accounts.appearance.title')}
          value={t(`accounts.appearance.${appearance}`)}
          onPress={() => setSheetVisible(true)}
        />
        <Row
          icon={Globe}
          title={t('accounts.app.language')}
          subtitle={t('accounts.app.languageNote')}
          value={t('accounts.app.currentLanguageName')}
        />
      </Group>
      <Sheet
        isVisible={isSheetVisible}
        title={t('accounts.appearance.title')}
        onClose={() => setSheetVisible(false)}
      >
        <Group footnote={t('accounts.appearance.note')}>
          {APPEARANCE_OPTIONS.map(({ value, icon }) => (
            <OptionRow
              key={value}
              icon={icon}
              title={t(`accounts.appearance.${value}`)}
              isSelected={value === appearance}
              onPress={() => dispatch(setAppearance(value))}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
