import { SIGN_IN_CODE_LENGTH } from '@alpha-gal/api';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { createThemedStyles, radii, Row, Text } from '../../../ui/index.ts';

type CodeInputProps = { label: string; value: string; onChange: (code: string) => void };

/** One transparent input over a box per digit, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ label, value, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  function handleTextChange(text: string): void {
    const addedText = text.startsWith(value) ? text.slice(value.length) : '';
    // A paste, or typing after a full code, replaces what was there.
    const isNewCode =
      addedText.length >= SIGN_IN_CODE_LENGTH || (addedText !== '' && value.length === SIGN_IN_CODE_LENGTH);
    const digits = (isNewCode ? addedText : text).replace(/\D/g, '');
    onChange(digits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <Row aria-hidden>
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View key={index} style={[styles.box, isFocused && index === activeIndex && styles.activeBox]}>
            <Text variant="subtitle">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        value={value}
        onChangeText={handleTextChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', color: 'transparent', opacity: 0.02 },
}));
