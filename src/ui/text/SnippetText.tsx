import {
  formatSnippet,
  trimLeadingContext,
  trimPartialWords,
  type SnippetContent,
} from '../format';
import { useHasLargeText } from '../theme';
import type { AppTextProps } from './AppText';
import { getTextAlignment } from './getTextAlignment';
import { HighlightedText } from './HighlightedText';

const COLLAPSED_LINE_COUNT = 2;
const LARGE_TEXT_LINE_COUNT = 3;

interface SnippetTextProps extends Omit<AppTextProps, 'children'> {
  readonly snippet: SnippetContent;
  /** Limits the lines, and trims the leading context so that the first hit is on one of them. */
  readonly isCollapsed?: boolean;
}

export function SnippetText({
  snippet,
  isCollapsed = false,
  style,
  ...textProps
}: SnippetTextProps) {
  const lineCount = useHasLargeText() ? LARGE_TEXT_LINE_COUNT : COLLAPSED_LINE_COUNT;
  const content = trimPartialWords(snippet);
  const { text, highlights } = formatSnippet(isCollapsed ? trimLeadingContext(content) : content);
  return (
    <HighlightedText
      numberOfLines={isCollapsed ? lineCount : undefined}
      {...textProps}
      text={text}
      highlights={highlights}
      style={[{ textAlign: getTextAlignment(text) }, style]}
    />
  );
}
