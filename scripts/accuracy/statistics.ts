import { getDirectoryArgument, runAccuracyReport } from './accuracyReport';
import { compareWithReference } from './statistics/referenceFigures';
import { measureSimulatedFigures } from './statistics/simulatedFigures';

runAccuracyReport(async () => [
  ...(await compareWithReference(getDirectoryArgument())),
  ...measureSimulatedFigures(),
]);
