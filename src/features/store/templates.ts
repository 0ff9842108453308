import type { Board } from '@/features/domain/schema';
import { templateFromBoard, withName, type Template } from '@/features/domain/template';
import { newId } from '@/utils/ids';

import { attempt } from './failures';
import { journal } from './journal';
import { useJournalState } from './state';

export function useTemplates(): Template[] {
  return useJournalState((state) => state.templates);
}

function changeTemplates(change: (templates: Template[]) => Template[]): Promise<boolean> {
  const { templates } = journal();
  return attempt(() => templates.set(change(templates.latest), 'onceSaved'), false);
}

export function saveAsTemplate(board: Board, name: string): Promise<boolean> {
  return changeTemplates((all) => [
    ...all,
    templateFromBoard(board, name, newId(), new Date(), all),
  ]);
}

/** Stores templates as they are, in the place of any with the same id. */
export function putTemplates(incoming: Template[]): Promise<boolean> {
  return changeTemplates((all) => [
    ...new Map([...all, ...incoming].map((each) => [each.id, each])).values(),
  ]);
}

export function renameTemplate(id: string, name: string): Promise<boolean> {
  return changeTemplates((all) =>
    all.map((each) => (each.id === id ? withName(each, name) : each)),
  );
}

export function deleteTemplate(id: string): Promise<boolean> {
  journal().unsaved.discardAbout(id);
  return changeTemplates((all) => all.filter((each) => each.id !== id));
}
