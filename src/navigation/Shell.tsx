import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '../components/Banner';
import { selectIsOffline } from '../reducers/connection/slice';
import { favoritesApi } from '../reducers/favorites/endpoints';
import { useAppDispatch, useAppSelector } from '../reducers/hooks';
import { noticeDismissed } from '../reducers/notice/slice';
import { selectIntent, selectIsSignedIn } from '../reducers/session/slice';
import { useScheme } from '../theme/colors';
import { navigationThemes } from '../theme/libraryThemes';
import { t } from '../utils/i18n/t';
import { linking } from './linking';
import { Notices } from './Notices';
import { RootStack } from './RootStack';
import type { RootRoutes } from './routes';

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    [options?.title, t('appName')].filter(Boolean).join(' · '),
};

/** What surrounds every screen: the Offline banner, notices, and the way to Sign In. */
export function Shell(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const isOffline = useAppSelector(selectIsOffline);
  const intent = useAppSelector(selectIntent);
  // Every screen shows what is saved, so favorites stay fresh whichever one is open.
  favoritesApi.endpoints.getFavorites.useQuerySubscription(
    useAppSelector(selectIsSignedIn) ? undefined : skipToken,
  );

  function openSignInIfAsked(): void {
    if (intent && navigation.isReady()) navigation.navigate('SignIn', undefined, { pop: true });
  }
  useEffect(openSignInIfAsked, [intent, navigation]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      {isOffline && <Banner icon="cloud-off-outline" text={t('common.offline')} />}
      <NavigationContainer
        ref={navigation}
        theme={navigationThemes[useScheme()]}
        linking={linking}
        documentTitle={documentTitle}
        onReady={openSignInIfAsked}
        // A notice belongs to the screen that it came from, not to a form that opens over it.
        onStateChange={(state) => state?.index && dispatch(noticeDismissed())}
      >
        <RootStack />
      </NavigationContainer>
      <Notices />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
