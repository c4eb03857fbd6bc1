import type { DrillId } from '../../../core/training';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { AcademyScreen } from './AcademyScreen';
import { AssignDrillScreen } from './assignments/AssignDrillScreen';
import { AssignmentScreen } from './assignments/AssignmentScreen';
import { AssignmentsScreen } from './assignments/AssignmentsScreen';
import { CoachScreen } from './CoachScreen';
import { GoLiveScreen } from './live/GoLiveScreen';
import { LiveScreen } from './live/LiveScreen';
import { StudentScreen, type StudentSection } from './students/StudentScreen';
import { StudentsScreen } from './students/StudentsScreen';

export type AcademyParamList = {
  Academy: undefined;
  Coach: { linkId: string };
  Students: undefined;
  Student: { linkId: string; initialSection?: StudentSection };
  AssignDrill: { linkIds: string[]; drillId?: DrillId };
  Assignments: undefined;
  Assignment: { linkId: string; assignmentId: string };
  GoLive: undefined;
  Live: { linkId: string };
};

export const academyRoutes: RouteDefinitions<AcademyParamList> = {
  Academy: { component: AcademyScreen },
  Coach: { component: CoachScreen },
  Students: { component: StudentsScreen },
  Student: { component: StudentScreen, isFullScreen: true },
  AssignDrill: { component: AssignDrillScreen, isFullScreen: true },
  Assignments: { component: AssignmentsScreen },
  Assignment: { component: AssignmentScreen },
  GoLive: { component: GoLiveScreen, isFullScreen: true },
  Live: { component: LiveScreen, isFullScreen: true },
};
