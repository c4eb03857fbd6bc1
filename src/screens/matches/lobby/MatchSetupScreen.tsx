import { useTranslation } from 'react-i18next';
import {
  getMatchScoringSystem,
  hasInnerTen,
  isIndoorDistance,
} from '../../../../core/matches';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { createFaceViewport } from '../../../components/face/faceViewport';
import { TargetFace } from '../../../components/face/TargetFace';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Field } from '../../../components/form/Field';
import { SwitchField } from '../../../components/form/SwitchField';
import { PicturePanel } from '../../../components/PicturePanel';
import { Screen } from '../../../components/Screen';
import { formatQuantity } from '../../../format/quantities';
import { formatTargetDistance } from '../matchText';
import { FACE_DIAMETERS_CM } from './targetPresets';
import { useMatchSetup } from './useMatchSetup';

/** In face radii. */
const PREVIEW_RADIUS = 1.1;
const PREVIEW_ASPECT_RATIO = 2.8;

export function MatchSetupScreen() {
  const { t } = useTranslation();
  const {
    opponentType,
    isChallenge,
    format,
    formats,
    target,
    targetPresets,
    changeFormat,
    changeTarget,
    startMatch,
  } = useMatchSetup();

  return (
    <Screen
      title={t(`matches.setup.titles.${opponentType}`)}
      footer={
        <Button
          label={t(
            isChallenge
              ? 'friends.sendChallenge'
              : `matches.setup.start.${opponentType}`,
          )}
          onPress={startMatch}
        />
      }
    >
      <PicturePanel
        label={t('rounds.faceSize', { diameters: target.faceDiameterCm })}
        aspectRatio={PREVIEW_ASPECT_RATIO}
      >
        {size => (
          <TargetFace
            scoringSystem={target.scoringSystem}
            viewport={createFaceViewport(size, PREVIEW_RADIUS)}
          />
        )}
      </PicturePanel>
      <ChoiceField
        label={t('matches.setup.format')}
        hint={t(`matches.formatRules.${format}`)}
        options={formats}
        value={format}
        getOptionLabel={option =>
          opponentType === 'ai'
            ? t(
                `matches.setup.modes.${option === 'qualification' ? option : 'matchplay'}`,
              )
            : t(`matches.formats.${option}`)
        }
        onChange={changeFormat}
      />
      <Field label={t('matches.setup.distance')}>
        <ChipRow role="radiogroup" aria-label={t('matches.setup.distance')}>
          {targetPresets.map(preset => (
            <Chip
              key={preset.distanceM}
              role="radio"
              label={formatTargetDistance(preset)}
              isSelected={preset.distanceM === target.distanceM}
              onPress={() => changeTarget(preset)}
            />
          ))}
        </ChipRow>
      </Field>
      <ChoiceField
        label={t('matches.setup.face')}
        options={FACE_DIAMETERS_CM}
        value={target.faceDiameterCm}
        getOptionLabel={diameterCm =>
          formatQuantity(diameterCm, t('common.units.cm'))
        }
        onChange={faceDiameterCm => changeTarget({ faceDiameterCm })}
      />
      {isIndoorDistance(target.distanceM) && (
        <SwitchField
          label={t('rounds.setup.innerTen')}
          hint={t('rounds.setup.innerTenHint')}
          value={hasInnerTen(target)}
          onChange={isInnerTen =>
            changeTarget({ scoringSystem: getMatchScoringSystem(isInnerTen) })
          }
        />
      )}
    </Screen>
  );
}
