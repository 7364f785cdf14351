import {Text} from 'react-native';

/** A browser's screen reader speaks what changes in a live region. */
export function Announcer({text}: {text: string}) {
  return (
    <Text role="status" className="sr-only text-strong">
      {text}
    </Text>
  );
}
