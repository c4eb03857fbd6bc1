import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { toCalendarDate } from '../../../../core/calendarDate';
import type { Round } from '../../../../core/protocol/entities/round';
import { usePlatform } from '../../../platform/PlatformContext';

export function useShareScorecard(round: Round) {
  const { t } = useTranslation();
  const { files, shareFile } = usePlatform();
  const pictureRef = useRef<Svg>(null);

  async function sharePicture() {
    const picture = pictureRef.current;
    if (!picture) return;
    const base64 = await new Promise<string>(resolve =>
      picture.toDataURL(resolve),
    );
    const fileName = t('importExport.scorecard.fileName', {
      date: toCalendarDate(new Date(round.startedAt)),
    });
    const file = await files.writeSharedFile(base64, fileName);
    await shareFile({ ...file, fileName, mimeType: 'image/png' });
  }

  return { pictureRef, sharePicture };
}
