import { getIdeaKey, type DateIdea } from '../../../domain/dateIdeas/suggestDateIdeas';
import { IdeaRow } from './IdeaRow';
import type { IdeaSelection } from './useIdeaSelection';

interface IdeaRowsProps {
  ideas: readonly DateIdea[];
  selection: IdeaSelection;
  onOpenVenue?: (idea: DateIdea) => void;
}

export function IdeaRows({ ideas, selection, onOpenVenue }: IdeaRowsProps) {
  return ideas.map((idea) => (
    <IdeaRow
      key={getIdeaKey(idea)}
      idea={idea}
      isSelected={selection.hasIdea(idea)}
      onToggle={selection.toggleIdea}
      onOpenVenue={onOpenVenue}
    />
  ));
}
