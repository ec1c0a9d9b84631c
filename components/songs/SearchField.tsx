import { useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { XStack } from 'tamagui';

import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { Button } from '@/src/ui/Button';
import { FONTS } from '@/src/ui/fonts';
import { IconButton } from '@/src/ui/IconButton';
import { Search, X } from '@/src/ui/icons';
import { CORNER, GUTTER } from '@/src/ui/metrics';
import { usePalette } from '@/src/ui/usePalette';

interface SearchFieldProps {
  onType: (text: string) => void;
  onFocus: () => void;
  /** Shows a Cancel button when given. */
  onCancel?: () => void;
}

/** Uncontrolled, because writing the value back breaks a phonetic keyboard in mid-word. */
export function SearchField({ onType, onFocus, onCancel }: SearchFieldProps) {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);

  function changeText(text: string) {
    setHasText(text !== '');
    onType(text);
  }

  function clear() {
    input.current?.clear();
    input.current?.focus();
    changeText('');
  }

  function cancel() {
    input.current?.blur();
    onCancel?.();
  }

  return (
    <XStack alignItems="center" gap={4} paddingHorizontal={GUTTER - 4} paddingTop={10}>
      <XStack
        flex={1}
        alignItems="center"
        paddingLeft={12}
        backgroundColor="$wash"
        borderRadius={CORNER}
        borderWidth={1.5}
        borderColor={hasFocus ? '$accent' : '$wash'}
      >
        <Search aria-hidden size={18} color={palette.quiet} />
        <TextInput
          ref={input}
          role="searchbox"
          aria-label="Search songs"
          placeholder="Search in বাংলা or English"
          placeholderTextColor={palette.quiet}
          selectionColor={palette.accent}
          autoCapitalize="none"
          // Correction mangles romanised Bengali, but Android's phonetic keyboards need suggestions.
          autoCorrect={Platform.OS === 'android' ? undefined : false}
          spellCheck={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={changeText}
          onFocus={() => {
            setHasFocus(true);
            onFocus();
          }}
          onBlur={() => setHasFocus(false)}
          style={[styles.input, { color: palette.ink }]}
        />
        {hasText && <IconButton label="Clear search" icon={X} tone="quiet" onPress={clear} />}
      </XStack>
      {onCancel && <Button label="Cancel" onPress={cancel} />}
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: FONTS.sans,
    fontSize: 16,
    // The field's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
