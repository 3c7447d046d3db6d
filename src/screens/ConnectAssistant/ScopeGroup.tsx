import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { OptionRow } from '../../components/OptionRow/OptionRow';
import type { AssistantScope } from '../../services/generated';

export const ALL_SCOPES: AssistantScope[] = ['add', 'find', 'schedule'];

const SCOPE_ICONS = { add: Plus, find: Search, schedule: CalendarDays };

type Props = {
  scopes: AssistantScope[];
  onChange: (scopes: AssistantScope[]) => void;
};

export function ScopeGroup({ scopes, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Group
      title={t('accounts.connect.scopesTitle')}
      footnote={t('accounts.connect.scopesNote')}
    >
      {ALL_SCOPES.map(scope => {
        const isSelected = scopes.includes(scope);
        return (
          <OptionRow
            key={scope}
            role="checkbox"
            icon={SCOPE_ICONS[scope]}
            tone={isSelected ? 'primary' : 'neutral'}
            title={t(`accounts.connect.scopes.${scope}.title`)}
            subtitle={t(`accounts.connect.scopes.${scope}.detail`)}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? scopes.filter(other => other !== scope)
                  : [...scopes, scope],
              )
            }
          />
        );
      })}
    </Group>
  );
}
