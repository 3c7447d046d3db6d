import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ValidationResult } from '../../domain/validation';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { Group } from '../Group/Group';
import { IconButton } from '../IconButton/IconButton';
import { NameSheet } from '../NameSheet/NameSheet';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

type Props = {
  kind: 'project' | 'tag';
  name: string;
  onRename: (name: string) => ValidationResult;
  onDelete: () => void;
};

/** The header button that renames or deletes a project or a tag. */
export function ListMenuButton({
  kind,
  name,
  onRename,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<
    'menu' | 'rename' | 'delete' | null
  >(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('projects.more')}
        onPress={() => setSheetName('menu')}
      />
      <Sheet isVisible={sheetName === 'menu'} title={name} onClose={closeSheet}>
        <Group>
          <Row
            icon={Pencil}
            title={t('projects.rename')}
            hasChevron={false}
            onPress={() => setSheetName('rename')}
          />
          <Row
            icon={Trash}
            tone="error"
            title={t(`projects.${kind}.delete`)}
            hasChevron={false}
            onPress={() => setSheetName('delete')}
          />
        </Group>
      </Sheet>
      <NameSheet
        isVisible={sheetName === 'rename'}
        title={t('projects.rename')}
        label={t(`projects.${kind}.nameLabel`)}
        initialName={name}
        submitLabel={t('common.save')}
        onSubmit={onRename}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheetName === 'delete'}
        title={t('projects.deleteTitle', { name })}
        message={t(`projects.${kind}.deleteMessage`)}
        confirmLabel={t(`projects.${kind}.delete`)}
        onConfirm={onDelete}
        onClose={closeSheet}
      />
    </>
  );
}
