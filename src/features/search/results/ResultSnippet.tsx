import { StyleSheet, View } from 'react-native';

import type { Snippet } from '../../../engine/search/SearchEngine';
import { AppText, SnippetText, spacing } from '../../../ui';

interface ResultSnippetProps {
  readonly snippet: Snippet;
  readonly isCollapsed?: boolean;
}

/** Prose, or for Grep a line of code after its number. */
export function ResultSnippet({ snippet, isCollapsed }: ResultSnippetProps) {
  if (snippet.lineNumber === null) {
    return (
      <View style={styles.clip}>
        <SnippetText snippet={snippet} isCollapsed={isCollapsed} style={styles.clippedText} />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <AppText variant="code" color="onSurfaceVariant" style={styles.lineNumber}>
        {snippet.lineNumber}
      </AppText>
      <SnippetText
        snippet={snippet}
        isCollapsed={isCollapsed}
        variant="code"
        style={styles.lineText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A highlight is taller than its line, so one on a truncated line would show as a thin rule.
  clip: { marginBottom: 1, overflow: 'hidden' },
  clippedText: { marginBottom: -1 },
  line: { flexDirection: 'row', gap: spacing.md },
  lineNumber: { minWidth: 34, textAlign: 'right' },
  lineText: { flex: 1 },
});
