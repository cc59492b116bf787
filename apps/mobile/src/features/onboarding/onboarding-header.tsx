import { range } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { EmergencyButton, IconButton, radii, Row, useColors } from '../../ui/index.ts';

type OnboardingHeaderProps = {
  stepIndex: number;
  stepCount: number;
  onStepChange: (stepIndex: number) => void;
};

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onStepChange,
}: OnboardingHeaderProps): ReactElement {
  const colors = useColors();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onStepChange(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, onStepChange]),
  );

  return (
    <Row gap="md">
      {stepIndex > 0 && (
        <IconButton icon={CaretLeftIcon} label="Back" onPress={() => onStepChange(stepIndex - 1)} />
      )}
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        gap="xs"
        isFlexible
      >
        {range(stepCount).map((index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: 5,
              borderRadius: radii.pill,
              backgroundColor: index <= stepIndex ? colors.brand : colors.border,
            }}
          />
        ))}
      </Row>
      <EmergencyButton />
    </Row>
  );
}
