import {
  addCalendarDays,
  getDateAtOffset,
} from '../../../../../core/calendarDate';
import { SIGNED_IN } from '../scenario';

const TIME_ZONE = { utcOffsetMin: 0 };
const PLAN_REQUEST = {
  ...TIME_ZONE,
  bowType: 'recurve',
  level: 'club',
  weekdays: [1, 4],
  initialWeeklyArrowCount: 180,
  eventDate: addCalendarDays(getDateAtOffset(new Date(), 0), 14),
};

export const rows = [
  { name: 'GET /drills', allowed: SIGNED_IN },
  {
    name: 'POST /plans',
    allowed: SIGNED_IN,
    arrange: () => ({ body: PLAN_REQUEST }),
  },
  {
    name: 'POST /plans/:planId/regeneration',
    allowed: ['owner'],
    arrange: async ({ sendAsOwner }) => ({
      params: await sendAsOwner('POST /plans', PLAN_REQUEST),
      body: TIME_ZONE,
    }),
  },
  {
    name: 'POST /coach-reports',
    allowed: ['owner'],
    arrange: async ({ sendAsOwner }) => ({
      body: TIME_ZONE,
      secret: (await sendAsOwner('POST /coach-reports', TIME_ZONE)).id,
    }),
  },
];
