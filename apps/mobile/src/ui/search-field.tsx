import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { InputBox } from './text-field.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

type SearchFieldProps = Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'placeholder' | 'onSubmitEditing'
> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown in place of the clear button while the field is empty. */
  accessory?: ReactNode;
};

export function SearchField({ accessory, ...props }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const clearButton = (
    <Touchable
      aria-label="Clear search"
      onPress={() => props.onChangeText('')}
      style={{ alignItems: 'center' }}
    >
      <XCircleIcon size={20} color={colors.secondaryText} weight="fill" />
    </Touchable>
  );
  return (
    <InputBox
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      placeholder={props.label}
      leading={<MagnifyingGlassIcon size={22} color={colors.secondaryText} />}
      trailing={props.value === '' ? accessory : clearButton}
      {...props}
    />
  );
}
