export const PHASES = ['research', 'outlining', 'writing', 'editing'] as const;
export type Phase = (typeof PHASES)[number];

export const PHASE_FILTERS = ['all', ...PHASES] as const;
export type PhaseFilter = (typeof PHASE_FILTERS)[number];

export const PHASE_NAMES: Record<PhaseFilter, string> = {
  all: 'All',
  research: 'Research',
  outlining: 'Outlining',
  writing: 'Writing',
  editing: 'Editing',
};

export function byPhase<T>(make: (phase: Phase) => T): Record<Phase, T> {
  return {
    research: make('research'),
    outlining: make('outlining'),
    writing: make('writing'),
    editing: make('editing'),
  };
}

export function byFilter<T>(make: (filter: PhaseFilter) => T): Record<PhaseFilter, T> {
  return { all: make('all'), ...byPhase(make) };
}

export function readPhaseFilter(text: string | undefined): PhaseFilter {
  return PHASES.find((phase) => phase === text) ?? 'all';
}
