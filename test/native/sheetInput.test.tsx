import { PortalProvider } from '@gorhom/portal';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { AppTextInput } from '@/components/design-system/AppTextInput';
import { Overlay } from '@/components/design-system/Overlay';
import { PaletteProvider } from '@/contexts/PaletteContext';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function DigitsOverlay({ onCommit }) {
  const [digits, setDigits] = useState('');
  useLayoutEffect(() => void (digits && onCommit()), [digits, onCommit]);
  return (
    <Overlay label="Sheet" onClose={() => {}}>
      <AppTextInput label="Code" value={digits} onChangeText={(text) => setDigits(text.replace(/\D/g, ''))} />
    </Overlay>
  );
}

test('an input in a sheet never falls back to its old text, unless its owner refuses the new one', () => {
  const input = () => screen.getByLabelText('Code');
  const shownAtCommit = [];
  render(
    <PaletteProvider>
      <PortalProvider>
        <DigitsOverlay onCommit={() => shownAtCommit.push(input().props.value)} />
      </PortalProvider>
    </PaletteProvider>,
  );

  fireEvent.changeText(input(), '1');
  expect(shownAtCommit).toEqual(['1']);
  fireEvent.changeText(input(), '1x');
  expect(input()).toHaveDisplayValue('1');
});
