import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { foldName } from '../../domain/foldName';
import { normalizeLine } from '../../domain/normalizeText';
import type { ValidationResult } from '../../domain/validation';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { findByName } from '../../domain/findByName';
import { Group } from '../Group/Group';
import { Row } from '../Row/Row';
import { TextField } from '../TextField/TextField';

const MAX_ROW_COUNT = 50;
/** The capture bar's marker, which users also type here. */
const LEADING_MARKER = /^\s*[#@＃＠]/;

type Props<Entity> = {
  filterLabel: string;
  entities: readonly Entity[];
  /** Returns a keyed row. */
  renderRow: (entity: Entity) => ReactElement;
  /** The first row while the filter is empty. */
  defaultRow?: ReactElement;
  /** Selects the entity called `name`, which is created first if there is none. */
  onSubmitName: (name: string) => ValidationResult;
};

/** A list of projects or tags with a field that filters it or creates a new entry. */
export function NamePicker<Entity extends { name: string }>({
  filterLabel,
  entities,
  renderRow,
  defaultRow,
  onSubmitName,
}: Props<Entity>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [error, setError] = useState<string | null>(null);

  const name = normalizeLine(query.replace(LEADING_MARKER, ''));
  const foldedName = foldName(name);
  const matches = entities.filter(entity =>
    foldName(entity.name).includes(foldedName),
  );
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const isNewName = name !== '' && !findByName(matches, name);

  const changeQuery = (text: string) => {
    setQuery(text);
    setError(null);
  };

  const submitName = () => {
    const result = onSubmitName(name);
    if (result.ok) {
      setQuery('');
    } else {
      setError(t(getErrorMessageKey(result.errorCode)));
    }
  };

  return (
    <>
      <TextField
        label={filterLabel}
        value={query}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeQuery}
        onSubmitEditing={name === '' ? undefined : submitName}
      />
      <Group
        footnote={
          hiddenCount > 0
            ? t('review.picker.hiddenCount', { count: hiddenCount })
            : undefined
        }
      >
        {name === '' && defaultRow}
        {matches.slice(0, MAX_ROW_COUNT).map(renderRow)}
        {isNewName && (
          <Row
            icon={Plus}
            title={t('review.picker.create', { name })}
            hasChevron={false}
            onPress={submitName}
          />
        )}
      </Group>
    </>
  );
}
