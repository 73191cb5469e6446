interface SkillIdeasProps {
  athleteIds: string[];
  plannedSkillIds: string[];
  onAdd(skillId: string): void;
}

export function SkillIdeas(_props: SkillIdeasProps): null {
  return null;
}
