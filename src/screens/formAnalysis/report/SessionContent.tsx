import { QueryContent } from '../../../components/QueryContent';
import { useFormReportQuery } from '../../../data/formAnalysis/sessionQueries';
import type { DisplayedSession } from '../../../data/formAnalysis/useLocalUploads';
import type { ReplayPlayerProps } from '../replay/ReplayPlayer';
import { ReportView } from './ReportView';
import { SessionStatus } from './SessionStatus';

interface Props extends Pick<ReplayPlayerProps, 'onMoveRelease'> {
  session: DisplayedSession;
}

function ReportLoader({
  analysedAt,
  ...props
}: Props & { analysedAt: string }) {
  return (
    <QueryContent query={useFormReportQuery(props.session.id, analysedAt)}>
      {report => <ReportView {...props} report={report} />}
    </QueryContent>
  );
}

/** The session's report, or its status until it has one. */
export function SessionContent(props: Props) {
  const { summary } = props.session;
  return summary ? (
    <ReportLoader {...props} analysedAt={summary.analysedAt} />
  ) : (
    <SessionStatus session={props.session} />
  );
}
