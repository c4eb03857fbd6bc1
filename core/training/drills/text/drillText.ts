export interface DrillText {
  title: string;
  purpose: string;
  equipment: string;
  steps: readonly string[];
  /** Completes the heading "It is working when". */
  success: string;
  safety?: string;
}
