import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenNewImages(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'NewImages' }));
}
