import { useRouter } from 'expo-router';
import { ListGroup, ListRow } from '../../../components/ui/index.js';

export function Shortcuts() {
  const router = useRouter();
  return (
    <ListGroup title="Shortcuts">
      <ListRow icon="time" title="History" onPress={() => router.push('/history')} />
      <ListRow icon="people" title="Sharing" onPress={() => router.push('/sharing')} />
    </ListGroup>
  );
}
