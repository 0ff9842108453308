import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuSheet } from '@/components/MenuSheet';
import { TEXT_RULES } from '@/features/domain/limits';
import type { Template } from '@/features/domain/template';
import { PromptSheet } from '@/features/forms/PromptSheet';
import { deleteTemplate, renameTemplate } from '@/features/store/templates';
import { quoted } from '@/utils/text';

import { StartSheet } from './StartSheet';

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
      return <StartSheet template={template} onClose={close} />;
    case 'rename':
      return (
        <PromptSheet
          title="Rename template"
          name="name"
          owner={{ template: id }}
          field={{ label: 'Name', rule: TEXT_RULES.templateName }}
          saved={name}
          onSave={(text) => renameTemplate(id, text)}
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
          onConfirm={async () => (await deleteTemplate(id)) && close()}
          onClose={close}
        />
      );
  }
}
