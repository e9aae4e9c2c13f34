import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from './Row';
import { Section } from './Section';

/** The least width in which a word and its padding fit, at the usual text size. */
const LEAST_SHARE = 105;

/** Whether this many buttons or fields are too narrow to share a row, at the system's text size. */
export function useIsCramped(count: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / count < LEAST_SHARE * fontScale;
}

/** Buttons or fields that `grow` to share a row, and take one each where their words would break. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const parts = Children.toArray(children);
  if (!useIsCramped(parts.length)) return <Row>{children}</Row>;
  return (
    <Section>
      {parts.map((part, index) => (
        <Row key={index}>{part}</Row>
      ))}
    </Section>
  );
}
