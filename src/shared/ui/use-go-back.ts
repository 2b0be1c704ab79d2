import { router, useNavigation } from 'expo-router';

export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap would close the screen behind this one too.
    if (!navigation.isFocused()) return;
    // A screen that was opened from a link has nothing behind it.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
