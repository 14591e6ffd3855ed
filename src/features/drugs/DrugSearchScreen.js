import { useRouter } from 'expo-router';
import { Screen } from '../../components/ui/index.js';
import { DrugList } from './components/DrugList.js';

export function DrugSearchScreen() {
  const router = useRouter();
  return (
    <Screen title="Drugs" isScrollable={false}>
      <DrugList
        onSelect={([drug]) => router.push({ pathname: '/drug', params: { drugId: drug.id } })}
      />
    </Screen>
  );
}
