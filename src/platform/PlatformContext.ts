import { createRequiredContext } from '../createRequiredContext';
import type { PlatformServices } from './platformServices';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
