import { journal } from './journal';
import { useJournalState } from './state';

export function publishSummaries(): Promise<void> {
  const { boards } = journal();
  return boards.whenSettled(() => {
    if (boards === journal().boards) useJournalState.setState({ summaries: boards.summaries() });
  });
}
