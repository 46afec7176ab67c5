import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';

import { App } from '@/app/App';
import { selectLanguage } from '@/locales/language';

import { type DevAction, listDevActions } from './devActions';
import { devServices } from './devServices';

const language = selectLanguage(getLocales().map(({ languageCode }) => languageCode));

const styles = StyleSheet.create({
  menu: { position: 'absolute', right: 0, top: '30%', alignItems: 'flex-end', gap: 2 },
  handle: { padding: 6, fontSize: 10, color: '#ffffff', backgroundColor: '#000000a0' },
  actions: { gap: 2, backgroundColor: '#ffffff' },
});

/** The app with stand-ins, and a menu that loads demo profiles, moves the clock and goes offline. */
export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function runAction({ run }: DevAction) {
    await run();
    setIsMenuOpen(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <View style={{ flex: 1 }}>
      <App key={launchCount} services={devServices} language={language} />
      <View testID="devMenu" style={styles.menu}>
        <Text role="button" onPress={() => setIsMenuOpen(!isMenuOpen)} style={styles.handle}>
          DEV
        </Text>
        <View style={styles.actions}>
          {isMenuOpen &&
            listDevActions(language).map((action) => (
              <Button
                key={action.label}
                title={action.label}
                onPress={() => void runAction(action)}
              />
            ))}
        </View>
      </View>
    </View>
  );
}
