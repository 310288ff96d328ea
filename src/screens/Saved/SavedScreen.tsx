import { TabHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { SavedLocked } from '../../components/SavedLocked';
import { Screen } from '../../components/Screen';
import { useSavedList } from '../../hooks/useSaved';
import { SavedProductList } from './SavedProductList';

export function SavedScreen() {
  return (
    <Screen header={<TabHeader title="Saved" />}>
      <QueryView query={useSavedList()}>
        {list =>
          list.isLocked ? (
            <SavedLocked />
          ) : (
            <SavedProductList list={list.value} />
          )
        }
      </QueryView>
    </Screen>
  );
}
