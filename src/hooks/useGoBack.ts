import { useNavigation } from '@react-navigation/native';

/** Goes back only while this screen is in front, so a double tap or a late save leaves just it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
