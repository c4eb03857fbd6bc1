import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '../../../../core/protocol/entities/profile';
import { SKILLS, type Drill } from '../../../../core/training';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualColumns } from '../../../components/EqualColumns';
import { SearchField } from '../../../components/form/SearchField';
import { SelectField } from '../../../components/form/SelectField';
import { List } from '../../../components/List';
import { SectionHeader } from '../../../components/SectionHeader';
import { DrillRow } from './DrillRow';
import { useDrillFilters } from './useDrillFilters';

interface Props {
  /** By default, opens the drill. */
  onPressDrill?(drill: Drill): unknown;
}

/** The whole library with its search and filters, for a `fixed` screen. */
export function DrillSearchList({ onPressDrill }: Props) {
  const { t } = useTranslation();
  const { filters, drills, changeFilters, clearFilters } = useDrillFilters();

  return (
    <>
      <SearchField
        label={t('training.drills.search')}
        placeholder={t('training.drills.searchPlaceholder')}
        value={filters.query}
        onChange={query => changeFilters({ query })}
      />
      <List
        data={drills}
        ListHeaderComponent={
          <>
            <EqualColumns>
              <SelectField
                label={t('profile.fields.level')}
                options={[null, ...LEVELS]}
                value={filters.level}
                getOptionLabel={level =>
                  level
                    ? t(`common.levels.${level}`)
                    : t('training.drills.allLevels')
                }
                onChange={level => changeFilters({ level })}
              />
              <SelectField
                label={t('training.drills.skill')}
                options={[null, ...SKILLS]}
                value={filters.skill}
                getOptionLabel={skill =>
                  skill
                    ? t(`training.skills.${skill}`)
                    : t('training.drills.allSkills')
                }
                onChange={skill => changeFilters({ skill })}
              />
            </EqualColumns>
            <SectionHeader
              title={t('training.drills.count', { count: drills.length })}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('training.drills.empty.title')}
            message={t('training.drills.empty.message')}
          >
            <Button
              variant="secondary"
              label={t('training.drills.empty.action')}
              onPress={clearFilters}
            />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <DrillRow drill={item} onPress={onPressDrill} />
        )}
      />
    </>
  );
}
