import { ScrollView } from 'react-native';

import { Page } from '@/components/shared/Page';
import { ScreenTitle } from '@/src/ui/ScreenTitle';

import { AboutSection } from './AboutSection';
import { ReadingSection } from './ReadingSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <ScreenTitle>Settings</ScreenTitle>
      <ScrollView>
        <ReadingSection />
        <StorageSection />
        <AboutSection />
      </ScrollView>
    </Page>
  );
}
