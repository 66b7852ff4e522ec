import { useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { getIdeaKey, type DateIdea } from '../../../domain/dateIdeas/suggestDateIdeas';

/** Holds the chosen ideas themselves, so that they survive a shuffle. */
export function useIdeaSelection() {
  const { haptics } = useAdapters();
  const [ideas, setIdeas] = useState<readonly DateIdea[]>([]);
  const hasIdea = (idea: DateIdea) => ideas.some((other) => getIdeaKey(other) === getIdeaKey(idea));

  function toggleIdea(idea: DateIdea): void {
    haptics.play('selection');
    setIdeas(
      hasIdea(idea)
        ? ideas.filter((other) => getIdeaKey(other) !== getIdeaKey(idea))
        : [...ideas, idea],
    );
  }

  return { ideas, hasIdea, toggleIdea, clear: () => setIdeas([]) };
}

export type IdeaSelection = ReturnType<typeof useIdeaSelection>;
