import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Glossary } from '../../../components/glossary/Glossary';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { NumberedSteps } from '../../../components/NumberedSteps';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatsLine } from '../../../components/StatsLine';
import { useProfile } from '../../../data/contexts';
import { formatInstruction } from '../../../format/instructions';
import { joinParts } from '../../../format/text';
import { SPACING } from '../../../theme';
import { SKILL_ICONS } from './DrillRow';
import { formatWorkload, getDrillText, listGlossaryTerms } from './drillText';

interface Props {
  drill: Drill;
}

export function DrillDetails({ drill }: Props) {
  const { t } = useTranslation();
  const { title, purpose, equipment, steps, success, safety } = getDrillText(
    drill.id,
  );
  const { units } = useProfile();
  const formatText = (text: string) => formatInstruction(text, units);
  const glossaryTerms = listGlossaryTerms(drill);

  return (
    <>
      <Card>
        <View style={styles.titleRow}>
          <Icon icon={SKILL_ICONS[drill.skill]} color="accent" size={28} />
          <AppText role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
        </View>
        <AppText>{purpose}</AppText>
      </Card>
      <StatsLine
        parts={[
          t(`training.skills.${drill.skill}`),
          t(`common.levels.${drill.level}`),
          formatWorkload(drill),
        ]}
      />
      {safety !== undefined && (
        <Notice tone="warning" message={formatText(safety)} />
      )}
      <SectionHeader title={t('training.drill.equipment')} />
      <Card>
        <AppText>{formatText(equipment)}</AppText>
        <AppText variant="caption" color="mutedText">
          {joinParts(
            ...drill.bowTypes.map(bowType => t(`common.bowTypes.${bowType}`)),
          )}
        </AppText>
      </Card>
      <SectionHeader title={t('training.drill.steps')} />
      <Card>
        <NumberedSteps steps={steps.map(formatText)} />
      </Card>
      <SectionHeader title={t('training.drill.success')} />
      <Notice tone="success" message={formatText(success)} />
      {glossaryTerms.length > 0 && (
        <>
          <SectionHeader title={t('training.drill.glossaryTitle')} />
          <Card>
            <Glossary terms={glossaryTerms} />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
