import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { createThemedStyles, InputBox, radii, Touchable, useColors } from '../../../ui/index.ts';

const MAX_TYPED_LENGTH = 60;

type TypedCodeFieldProps = { label: string; onSubmit: (value: string) => void };

export function TypedCodeField({ label, onSubmit }: TypedCodeFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [value, setValue] = useState('');
  const isEmpty = value.trim() === '';

  function handleSubmit(): void {
    if (isEmpty) return;
    Keyboard.dismiss();
    onSubmit(value.trim());
  }

  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={setValue}
      onSubmitEditing={handleSubmit}
      maxLength={MAX_TYPED_LENGTH}
      keyboardType="number-pad"
      returnKeyType="search"
      leading={<BarcodeIcon size={22} color={colors.secondaryText} />}
      trailing={
        <Touchable aria-label="Look up" disabled={isEmpty} onPress={handleSubmit} style={styles.submit}>
          <ArrowRightIcon size={20} color={colors.onBrand} weight="bold" />
        </Touchable>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  submit: { alignItems: 'center', borderRadius: radii.button - 4, backgroundColor: colors.brand },
}));
