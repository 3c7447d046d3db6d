import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { NameSheet } from '../../components/NameSheet/NameSheet';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTags } from '../../redux/selectors';
import { createTag } from '../../redux/thunks';
import { useStyles } from './ProjectsScreen.styles';

export function TagSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const tags = useAppSelector(selectTags);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <View style={styles.tagSection}>
      <SectionTitle title={t('common.tags')} />
      <View style={styles.tags}>
        {tags.map(tag => (
          <Chip
            key={tag.id}
            tone="info"
            icon={AtSign}
            label={tag.name}
            onPress={() => navigation.navigate('Tag', { tagId: tag.id })}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('projects.tag.new')}
          onPress={() => setIsCreating(true)}
        />
      </View>
      <NameSheet
        isVisible={isCreating}
        title={t('projects.tag.new')}
        label={t('projects.tag.nameLabel')}
        submitLabel={t('projects.create')}
        onSubmit={name => dispatch(createTag(name))}
        onClose={() => setIsCreating(false)}
      />
    </View>
  );
}
