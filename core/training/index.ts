export { SKILLS, type DrillId, type Skill } from './drills/drillDefinitions';
export * from './drills/drillLibrary';
export * from './shotTimer';
export * from './topics';
