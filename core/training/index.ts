export { SKILLS, type DrillKey, type Skill } from './drills/drillDefinitions';
export * from './drills/drillIds';
export * from './drills/drillLibrary';
export { DRILL_TEXTS } from './drills/text';
export type { DrillText } from './drills/text/drillText';
export * from './plans/generateSessions';
export * from './plans/planCalendar';
export {
  calculateFirstSessionArrowCount,
  estimateWeeklyArrowCount,
  getDefaultDaysPerWeek,
  LEVEL_WEEKLY_ARROWS,
} from './plans/planVolume';
export * from './plans/sessionChanges';
export * from './plans/sessionEdits';
export * from './plans/sessionWorkload';
export * from './shotTimer';
export * from './topics';
