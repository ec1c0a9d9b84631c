import { View } from 'react-native';

import { ZoomStepper } from '@/components/shared/ZoomStepper';
import { useSaveSetting, useSetting } from '@/hooks/useSettings';
import { LYRICS_FONT_SIZE } from '@/src/ui/metrics';
import { Pressable } from '@/src/ui/Pressable';
import { SwitchMark } from '@/src/ui/SwitchMark';
import { Text } from '@/src/ui/Text';
import { ROW_HEIGHT } from '@/src/verse/typeset';

import { Section, sectionStyles as styles } from './Section';

export function ReadingSection() {
  const fontSize = LYRICS_FONT_SIZE * useSetting('lyricsZoom');
  const keepAwake = useSetting('keepAwake');
  const saveSetting = useSaveSetting();
  return (
    <Section title="Reading">
      <View style={[styles.row, { paddingRight: 6 }]}>
        <Text style={styles.rowLabel}>Lyrics font size</Text>
        <ZoomStepper />
      </View>
      <Text
        variant="verse"
        lang="bn"
        style={[styles.inset, { fontSize, lineHeight: fontSize * ROW_HEIGHT }]}
      >
        গীতবিতান
      </Text>
      <Pressable
        role="switch"
        aria-checked={keepAwake}
        onPress={() => saveSetting({ name: 'keepAwake', value: !keepAwake })}
        style={[styles.row, { marginTop: 8 }]}
      >
        <View style={styles.rowLabel}>
          <Text>Keep screen awake</Text>
          <Text variant="caption" tone="quiet">
            While a song is open
          </Text>
        </View>
        <SwitchMark isOn={keepAwake} />
      </Pressable>
    </Section>
  );
}
