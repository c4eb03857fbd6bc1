export const trainingErrorStatuses = {
  event_date_past: 400,
  event_date_too_far: 400,
  session_date_outside_plan: 400,
} as const;
