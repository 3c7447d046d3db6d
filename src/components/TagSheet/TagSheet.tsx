import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findByName } from '../../domain/findByName';
import type { ValidationResult } from '../../domain/validation';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectTags, selectTaskById } from '../../redux/selectors';
import { createTag, updateTask } from '../../redux/thunks';
import { Button } from '../Button/Button';
import { NamePicker } from '../NamePicker/NamePicker';
import { OptionRow } from '../OptionRow/OptionRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

type Props = {
  /** Null hides the sheet. */
  taskId: string | null;
  onClose: () => void;
};

/** Adds and removes a task's tags. Each change is saved at once. */
export function TagSheet({ taskId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const tags = useAppSelector(selectTags);
  const task = useAppSelector(state => selectTaskById(state, taskId));
  const selectedIds = task?.tagIds ?? [];

  const setTagSelected = (tagId: string, isSelected: boolean) => {
    if (task) {
      const otherIds = selectedIds.filter(id => id !== tagId);
      const tagIds = isSelected ? [...otherIds, tagId] : otherIds;
      dispatch(updateTask(task.id, { tagIds }));
      playHaptic('selection');
    }
  };

  const submitName = (name: string): ValidationResult => {
    const tag = findByName(tags, name);
    if (tag) {
      setTagSelected(tag.id, true);
      return { ok: true };
    }
    const result = dispatch(createTag(name));
    if (result.ok) {
      setTagSelected(result.tagId, true);
    }
    return result;
  };

  return (
    <Sheet
      keepsHeight
      isVisible={task !== undefined}
      title={t('common.tags')}
      onClose={onClose}
      footer={<Button label={t('common.finish')} onPress={onClose} />}
    >
      <NamePicker
        filterLabel={t('review.picker.tagFilter')}
        entities={tags}
        onSubmitName={submitName}
        renderRow={({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            icon={AtSign}
            tone="info"
            title={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => setTagSelected(id, !selectedIds.includes(id))}
          />
        )}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('review.picker.tagsHint')}
      </Text>
    </Sheet>
  );
}
