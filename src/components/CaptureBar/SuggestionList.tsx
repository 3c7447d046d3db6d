import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { NameSuggestions } from '../../domain/capture/suggestNames';
import { ProjectNameChip } from '../CaptureChips/ProjectNameChip';
import { TOKEN_APPEARANCE } from '../CaptureChips/tokenAppearance';
import { Chip } from '../Chip/Chip';
import { useStyles } from './CaptureBar.styles';

type Props = { suggestions: NameSuggestions; onSelect: (name: string) => void };

export function SuggestionList({
  suggestions: { kind, names, newName },
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.suggestionRow}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {names.map(name =>
          kind === 'project' ? (
            <ProjectNameChip
              key={name}
              name={name}
              onPress={() => onSelect(name)}
            />
          ) : (
            <Chip
              key={name}
              {...TOKEN_APPEARANCE.tag}
              label={name}
              onPress={() => onSelect(name)}
            />
          ),
        )}
        {newName ? (
          <Chip
            icon={Plus}
            label={t(
              kind === 'project' ? 'capture.newProject' : 'capture.newTag',
              { name: newName },
            )}
            onPress={() => onSelect(newName)}
          />
        ) : null}
      </ScrollView>
    </View>
  );
}
