import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Switches tabs from any screen. Places stays mounted at the foot of the stack, with at most one
 * other tab above it, so the back button leads there and then out of the app.
 * @returns {(name: string, params?: object) => void}
 */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      const [places] = navigation.getState().routes;
      const routes =
        name === places.name
          ? [{ ...places, params: params ?? places.params }]
          : [places, { name, params }];
      navigation.reset({ index: routes.length - 1, routes });
    },
    [navigation],
  );
}
