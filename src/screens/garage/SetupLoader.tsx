import type { ReactNode } from 'react';
import type { BowSetup } from '../../../core/protocol/entities/garage';
import { ScreenLoader } from '../../components/ScreenLoader';
import { garageQuery, type Garage } from '../../data/garage/setupQueries';
import { useRouteParams } from '../../navigation/hooks';

export interface SetupSelection extends Garage {
  /** Null if the route names no setup, or a deleted one. */
  setup: BowSetup | null;
}

interface Props {
  /** The title while the data loads. */
  title: string;
  children(selection: SetupSelection): ReactNode;
}

/** Loads the garage, and selects the setup that the route's `setupId` names. */
export function SetupLoader({ title, children }: Props) {
  const { setupId } = useRouteParams<'SightMarks'>();
  return (
    <ScreenLoader title={title} query={garageQuery}>
      {garage =>
        children({
          ...garage,
          setup:
            garage.setups.find(
              ({ id }) => setupId === undefined || id === setupId,
            ) ?? null,
        })
      }
    </ScreenLoader>
  );
}
