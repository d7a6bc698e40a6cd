import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { Hint } from '@/components/atomic/Hint';
import { IconAction } from '@/components/atomic/IconAction';
import { PillButton } from '@/components/atomic/PillButton';
import { Spinner } from '@/components/atomic/ProgressLine';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page, PageScroll } from '@/components/templates/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryCounts, useListedRecipes, useSortOrder } from '@/hooks/useLibraryList';
import { t } from '@/translations';
import { AddDial } from './AddDial';
import { DishGrid } from './DishGrid';
import { FilterRow } from './FilterRow';
import { LibraryBanners } from './LibraryBanners';
import { SearchPill } from './SearchPill';
import { SelectionActions } from './SelectionActions';
import { useLibraryFilter } from './useLibraryFilter';
import { useSelection } from './useSelection';

function EmptyLibrary(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page isTab title={t('library:title')} scrolls={false}>
      <PageScroll>
        <LibraryBanners />
        <EmptyState icon="chef-hat" title={t('library:emptyTitle')} body={t('library:emptyBody')}>
          <PillButton
            icon="plus"
            mode="outlined"
            label={t('library:addRecipe')}
            onPress={() => navigation.navigate('Manual')}
          />
          <PillButton
            icon="tray-arrow-down"
            mode="contained"
            label={t('common:import')}
            onPress={() => navigation.navigate('Home', { screen: 'Import' })}
          />
        </EmptyState>
      </PageScroll>
    </Page>
  );
}

function StockedLibrary(): ReactElement {
  const controls = useLibraryFilter();
  const { recipes, isSearching } = useListedRecipes(controls.filter);
  // Under another screen the list may lag, so that a save there does not wait for it.
  const laggingRecipes = useDeferredValue(recipes);
  const isFocused = useIsFocused();
  const [order] = useSortOrder();
  const selection = useSelection();
  const { selectedIds } = selection;

  const actions = selectedIds ? (
    <>
      <IconAction
        icon="select-all"
        label={t('library:selectAll')}
        onPress={() => selection.add(recipes.map(recipe => recipe.id))}
      />
      <IconAction icon="close" label={t('library:endSelection')} onPress={selection.end} />
    </>
  ) : (
    <>
      <Hint isLive>{isSearching ? '' : t('library:count', { count: recipes.length })}</Hint>
      <IconAction
        icon="checkbox-multiple-marked-outline"
        label={t('library:select')}
        onPress={() => selection.add([])}
      />
    </>
  );
  const nothingFound = (
    <EmptyState icon="magnify" title={t('library:noMatchTitle')} body={t('library:noMatchBody')}>
      <PillButton mode="outlined" label={t('library:clearFilters')} onPress={controls.clear} />
    </EmptyState>
  );

  return (
    <Page
      isTab
      scrolls={false}
      title={selectedIds ? t('library:selected', { count: selection.recipes.length }) : t('library:title')}
      actions={actions}
      footer={selectedIds && <SelectionActions recipes={selection.recipes} onDone={selection.end} />}
    >
      <SearchPill words={controls.filter.words} onChange={controls.setWords} />
      <FilterRow {...controls} />
      <DishGrid
        recipes={isFocused ? recipes : laggingRecipes}
        listing={JSON.stringify([controls.filter, order])}
        selectedIds={selectedIds}
        onToggle={selection.toggle}
        header={<LibraryBanners />}
        empty={isSearching ? <Spinner /> : nothingFound}
      />
      {!selectedIds && <AddDial />}
    </Page>
  );
}

export function LibraryScreen(): ReactElement {
  return useLibraryCounts().saved === 0 ? <EmptyLibrary /> : <StockedLibrary />;
}
