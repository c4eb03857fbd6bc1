import type { BowType } from '../../../../core/protocol/entities/profile';
import { CrawlPicture } from './CrawlPicture';
import { SightPicture } from './SightPicture';

interface Props {
  bowType: BowType;
  mark?: number;
}

export function MarkPicture({ bowType, mark }: Props) {
  return bowType === 'barebow' ? (
    <CrawlPicture mark={mark} />
  ) : (
    <SightPicture mark={mark} />
  );
}
