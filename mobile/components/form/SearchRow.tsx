import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Row';
import { SearchBox } from './TextBox';

/** A list's search box and its chips, on one line where they fit. */
export function SearchRow({
  children,
  ...search
}: ComponentProps<typeof SearchBox> & { children: ReactNode }): ReactElement {
  return (
    <Row wrap>
      <View style={styles.search}>
        <SearchBox {...search} />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 130 } });
