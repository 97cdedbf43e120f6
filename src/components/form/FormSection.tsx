import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII } from '../../theme/layoutTokens';
import { FormFootnote } from './FormFootnote';
import { FormSectionTitle } from './FormSectionTitle';

interface FormSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function FormSection({ title, footnote, children }: FormSectionProps): ReactElement {
  const colors = useColorTokens();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <FormSectionTitle title={title} />}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View style={[styles.separator, { backgroundColor: colors.separator }]} />
            )}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && <FormFootnote text={footnote} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADII.card, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginStart: 48 },
});
