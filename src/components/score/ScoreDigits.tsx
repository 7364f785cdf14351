import {memo} from 'react';
import {View} from 'react-native';
import {Label} from '../Label';

interface Props {
  call: string;
  /** The font size for one or two digits. "Ad" and three digits shrink to the same width. */
  size: number;
}

/** Poppins' figures differ in width, so two digits meet at a fixed seam and neither shifts the other. */
export const ScoreDigits = memo(function ScoreDigits({call, size}: Props) {
  const fits = /^\d\d?$/.test(call);
  const fontSize = fits ? size : (size * 1.8) / call.length;
  // iOS centres digits only in a line as tall as the font's own, which the margins then take back.
  const type = {
    size: fontSize,
    weight: 'bold',
    tone: 'ink',
    style: {lineHeight: fontSize * 1.5},
  } as const;
  return (
    <View
      testID="call"
      className="pointer-events-none flex-row items-center justify-center"
      style={{minHeight: size * 1.5, marginVertical: size * -0.35}}>
      {fits && call.length === 2 ? (
        <>
          <Label {...type} className="flex-1 text-right">
            {call[0]}
          </Label>
          <Label {...type} className="flex-1">
            {call[1]}
          </Label>
        </>
      ) : (
        <Label {...type}>{call}</Label>
      )}
    </View>
  );
});
