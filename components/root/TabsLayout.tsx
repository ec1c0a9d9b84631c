import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack } from 'tamagui';

import { BookOpen, Settings, Star } from '@/src/ui/icons';
import { Pressable } from '@/src/ui/Pressable';
import { Text } from '@/src/ui/Text';
import { usePalette } from '@/src/ui/usePalette';

const TABS = [
  { name: 'index', label: 'Songs', Icon: BookOpen },
  { name: 'favourites', label: 'Favourites', Icon: Star },
  { name: 'settings', label: 'Settings', Icon: Settings },
];

export function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

/** Our own bar, because the stock one has a fixed height that clips large text. */
function TabBar({ state, navigation }: BottomTabBarProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <XStack
      role="tablist"
      justifyContent="center"
      backgroundColor="$paper"
      borderTopWidth={StyleSheet.hairlineWidth}
      borderColor="$rule"
      paddingBottom={insets.bottom}
    >
      {TABS.map(({ name, label, Icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        const isChosen = route === state.routes[state.index];
        const tone = isChosen ? 'accent' : 'quiet';
        function choose() {
          navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
          navigation.navigate(name);
        }
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isChosen}
            onPress={choose}
            style={styles.tab}
          >
            <Icon aria-hidden size={22} strokeWidth={isChosen ? 2 : 1.5} color={palette[tone]} />
            <Text
              variant={isChosen ? 'label' : 'caption'}
              tone={tone}
              maxFontSizeMultiplier={1.6}
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, maxWidth: 240, alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  label: { fontSize: 12 },
});
