import { useMemo, useState } from 'react';
import type { Level } from '../../../../core/protocol/entities/profile';
import type { Skill } from '../../../../core/training';
import { searchDrills } from './searchDrills';

interface DrillFilters {
  query: string;
  level: Level | null;
  skill: Skill | null;
}

const DEFAULT_FILTERS: DrillFilters = { query: '', level: null, skill: null };

export function useDrillFilters() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const drills = useMemo(() => {
    const { query, level, skill } = filters;
    return searchDrills(query).filter(
      drill =>
        (level === null || drill.level === level) &&
        (skill === null || drill.skill === skill),
    );
  }, [filters]);

  return {
    filters,
    drills,
    changeFilters: (changes: Partial<DrillFilters>) =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(DEFAULT_FILTERS),
  };
}
