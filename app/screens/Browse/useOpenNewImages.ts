import { useStackNavigation } from '@/hooks/useStackNavigation';

export function useOpenNewImages(): () => void {
  const navigation = useStackNavigation();
  return () => navigation.popTo('Tabs', { screen: 'NewImages' });
}
