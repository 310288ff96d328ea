import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';

export function ImportButton({ variant }: { variant?: 'outlined' }) {
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      label="Import receipt"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
