import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Shell } from './src/navigation/Shell';
import { watchConnection } from './src/reducers/connection/watch';
import { useAppSelector } from './src/reducers/hooks';
import { createStore } from './src/reducers/store';
import { palettes, useScheme } from './src/theme/colors';
import { paperThemes } from './src/theme/libraryThemes';

function RestoredShell(): ReactElement | null {
  return useAppSelector((state) => state.isRestored) ? <Shell /> : null;
}

export default function App(): ReactElement {
  const scheme = useScheme();
  const [store] = useState(createStore);
  useEffect(() => watchConnection(store), [store]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <PaperProvider theme={paperThemes[scheme]}>
              <RestoredShell />
            </PaperProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
