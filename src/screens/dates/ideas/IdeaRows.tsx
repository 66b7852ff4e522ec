import { getIdeaKey, type DateIdea } from '../../../domain/dateIdeas/suggestDateIdeas';
import { IdeaRow } from './IdeaRow';
import type { IdeaSelection } from './useIdeaSelection';

interface IdeaRowsProps {
  ideas: readonly DateIdea[];
  selection: IdeaSelection;
}

export function IdeaRows({ ideas, selection }: IdeaRowsProps) {
  return ideas.map((idea) => (
    <IdeaRow
      key={getIdeaKey(idea)}
      idea={idea}
      isSelected={selection.hasIdea(idea)}
      onToggle={selection.toggleIdea}
    />
  ));
}
