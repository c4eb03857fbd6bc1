import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { requirePremium } from '../premium/requirePremium';
import { FormCaptureScreen } from './capture/FormCaptureScreen';
import { FormReportsScreen } from './list/FormReportsScreen';
import { FormReportScreen } from './report/FormReportScreen';

export type FormAnalysisParamList = {
  FormCapture: undefined;
  FormReports: undefined;
  FormReport: { sessionId: string };
};

export const formAnalysisRoutes: RouteDefinitions<FormAnalysisParamList> = {
  FormCapture: {
    component: requirePremium(FormCaptureScreen),
    isFullScreen: true,
  },
  FormReports: { component: FormReportsScreen },
  FormReport: { component: FormReportScreen, isFullScreen: true },
};
