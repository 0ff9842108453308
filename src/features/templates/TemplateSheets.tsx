import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { startFromHome } from '@/components/goBack';
import { MenuSheet } from '@/components/MenuSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { checksFor, TEXT_RULES } from '@/features/domain/limits';
import { seedFromTemplate, type Template } from '@/features/domain/template';
import { createBoard } from '@/features/store/boards';
import { deleteTemplate, renameTemplate } from '@/features/store/templates';
import { textKeeper } from '@/features/store/textKeeper';
import { quoted } from '@/utils/text';

export type TemplateStep = 'menu' | 'use' | 'rename' | 'delete';

interface TemplateSheetsProps {
  template: Template;
  step: TemplateStep;
  /** Moves to another sheet, or to none. */
  onStep: (step: TemplateStep | undefined) => void;
}

export function TemplateSheets({ template, step, onStep }: TemplateSheetsProps): ReactNode {
  const { id, name } = template;
  const close = (): void => onStep(undefined);
  const closeIfSaved = (saved: boolean): boolean => {
    if (saved) close();
    return saved;
  };

  const start = async (title: string): Promise<boolean> => {
    const boardId = await createBoard({ ...seedFromTemplate(template), title }, 'template');
    if (!boardId) return false;
    close();
    startFromHome(`/board/${boardId}`);
    return true;
  };

  switch (step) {
    case 'menu':
      return (
        <MenuSheet
          title={name}
          onClose={close}
          actions={[
            { label: 'Start a board', icon: Plus, onPress: () => onStep('use') },
            { label: 'Rename', icon: Pencil, onPress: () => onStep('rename') },
            { label: 'Delete', icon: Trash, danger: true, onPress: () => onStep('delete') },
          ]}
        />
      );
    case 'use':
      return (
        <PromptSheet
          title="New board from template"
          label="Title"
          initialValue={name}
          keeper={textKeeper(`board-from:${id}`, name)}
          submitLabel="Create board"
          {...checksFor(TEXT_RULES.boardTitle)}
          onSubmit={start}
          onClose={close}
        />
      );
    case 'rename':
      return (
        <PromptSheet
          title="Rename template"
          label="Name"
          initialValue={name}
          keeper={textKeeper(`name:${id}`, name)}
          {...checksFor(TEXT_RULES.templateName)}
          onSubmit={(text) => renameTemplate(id, text).then(closeIfSaved)}
          onClose={close}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this template?"
          message={`${quoted(name)} will be deleted for good. Boards made from it stay as they are.`}
          confirmLabel="Delete template"
          danger
          onConfirm={() => deleteTemplate(id).then(closeIfSaved)}
          onClose={close}
        />
      );
  }
}
