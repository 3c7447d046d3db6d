import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import {
  TextInput,
  type TextInputHandle,
} from '../../components/TextInput/TextInput';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useStyles } from './SearchBar.styles';

type Props = { query: string; onChangeQuery: (query: string) => void };

export function SearchBar({ query, onChangeQuery }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const inputRef = useRef<TextInputHandle>(null);
  const focusInput = () => inputRef.current?.focus();
  useKeyboardShortcuts({ '/': focusInput });

  const clearQuery = () => {
    onChangeQuery('');
    focusInput();
  };

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.field}>
        <Icon icon={Search} color="onSurfaceVariant" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('projects.search.placeholder')}
          placeholder={t('projects.search.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="search"
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon={X}
            label={t('projects.search.clear')}
            variant="plain"
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}
