import { StyleSheet, View } from 'react-native';

import type { QuerySyntax } from '../../../engine/query/SearchQuery';
import { AppText, gutters, spacing } from '../../../ui';
import { ExampleChip } from '../query/ExampleChip';
import { SYNTAX_HELP } from '../query/syntaxes';

export function SyntaxTips({ syntax }: { readonly syntax: QuerySyntax }) {
  return SYNTAX_HELP[syntax].tips.map(({ example, meaning }) => (
    <View key={example} accessible style={styles.row}>
      <View style={styles.example}>
        <ExampleChip text={example} />
      </View>
      <AppText color="onSurfaceVariant" style={styles.meaning}>
        {meaning}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: gutters.row,
    paddingVertical: spacing.inline,
  },
  example: { minWidth: 116, alignItems: 'flex-start' },
  meaning: { flex: 1 },
});
